import type { UpdateForm } from '../../models/form/report-form';
import { withPinEvent, type PinEvent } from '../../models/position/pin-changes';
import { useDevice } from '../../providers/services';

export function usePinEvents(updateForm: UpdateForm): (event: PinEvent) => void {
  const { random } = useDevice();
  return (event) => updateForm((form) => withPinEvent(form, event, random.uuid));
}
