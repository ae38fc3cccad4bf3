import { WrappingRow } from './row';
import { Text } from './text';

export function SectionHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <WrappingRow accessible role="heading">
      <Text weight="semibold">{title}</Text>
      {detail ? (
        <Text variant="small" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </WrappingRow>
  );
}
