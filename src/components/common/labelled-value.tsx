import { View } from 'react-native';

import { Text, type TextProps } from './text';

interface LabelledValueProps {
  label: string;
  value: string;
  weight?: TextProps['weight'];
}

export function LabelledValue({ label, value, weight = 'medium' }: LabelledValueProps) {
  return (
    <View accessible style={{ maxWidth: '100%' }}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text weight={weight}>{value}</Text>
    </View>
  );
}
