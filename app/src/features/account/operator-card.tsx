import { Card } from '../../components/card';
import { useOperator } from '../../queries/content';
import { OperatorContact } from '../content/operator-contact';

/** Renders nothing until the operator has published a name and a contact. */
export function OperatorCard() {
  const operator = useOperator();
  return (
    operator && (
      <Card>
        <OperatorContact />
      </Card>
    )
  );
}
