import { Button, type ButtonProps, Row } from '@/ui';

/** The quiet button under a list inside an editor. */
export function AddButton(props: ButtonProps) {
  return (
    <Row>
      <Button variant="secondary" small icon="plus" {...props} />
    </Row>
  );
}
