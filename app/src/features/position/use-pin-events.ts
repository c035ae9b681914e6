import { useDevice } from '../../providers/services';
import type { ReportForm } from '../draft/report-form';
import { withPinEvent, type PinEvent } from './pin-changes';

export type UpdateForm = (change: (form: ReportForm) => ReportForm) => void;

export function usePinEvents(updateForm: UpdateForm): (event: PinEvent) => void {
  const { random } = useDevice();
  return (event) => updateForm((form) => withPinEvent(form, event, random.uuid));
}
