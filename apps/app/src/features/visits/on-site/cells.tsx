import type { PrintJob } from '@visitor-sign/core/printing';
import type { Visit } from '@visitor-sign/core/visits';
import { NotPrintedTag } from '@/features/printing';
import { Row, Stack, Text } from '@/ui';
import { nameOf } from '../describe';
import { Portrait } from '../portrait';
import { RemarkOn } from '../visit-tags';

export function Who({
  visit,
  below,
  missing,
  remark = true,
}: {
  visit: Visit;
  below: string;
  missing?: PrintJob;
  remark?: boolean;
}) {
  const tag = remark && <RemarkOn visit={visit} />;
  // A remark beside the name would cut the name short, so it goes there only if the line below is taken.
  return (
    <Row gap="md">
      <Portrait visit={visit} size={36} />
      <Stack grow>
        <Row gap="md">
          <Text variant="strong" lines={1}>
            {nameOf(visit)}
          </Text>
          {missing && tag}
        </Row>
        {missing && <NotPrintedTag job={missing} />}
        {!missing && (
          <Row gap="sm">
            {tag}
            {below !== '' && (
              <Stack grow>
                <Text variant="hint" lines={1} tabular>
                  {below}
                </Text>
              </Stack>
            )}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

export function Stacked({ above, below }: { above: string; below: string | undefined }) {
  return (
    <>
      <Text lines={1} tabular>
        {above}
      </Text>
      {below && (
        <Text variant="hint" lines={1}>
          {below}
        </Text>
      )}
    </>
  );
}
