import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../hooks/useTheme.js';
import layout from './layout.js';

export default function LoadingState({ label }) {
  const colors = useTheme();
  return (
    <View style={[layout.fill, layout.center]}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}
