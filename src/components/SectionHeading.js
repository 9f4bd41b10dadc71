import { View } from 'react-native';

import AppText from './AppText.js';
import IconTile from './IconTile.js';
import layout from './layout.js';

export default function SectionHeading({ icon, title, hint }) {
  return (
    <View style={layout.tightRow}>
      <IconTile icon={icon} />
      <View style={[layout.fill, layout.wrappingRow, layout.spread]}>
        <AppText role="heading" variant="section" style={layout.shrink}>
          {title}
        </AppText>
        {hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}
