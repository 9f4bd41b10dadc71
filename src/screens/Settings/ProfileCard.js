import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import layout from '../../components/layout.js';
import TextField from '../../components/TextField.js';
import {
  MAX_AGENCY_LENGTH,
  MAX_AGENT_NAME_LENGTH,
} from '../../constants/limits.js';

const PROFILE_FIELDS = [
  {
    name: 'agentName',
    label: 'Agent name',
    maxLength: MAX_AGENT_NAME_LENGTH,
    textContentType: 'name',
  },
  {
    name: 'agency',
    label: 'Agency',
    maxLength: MAX_AGENCY_LENGTH,
    textContentType: 'organizationName',
  },
];

export default function ProfileCard({ form }) {
  return (
    <Card>
      <AppText role="heading" variant="section">
        Shown on your reports
      </AppText>
      {PROFILE_FIELDS.map(({ name, ...fieldProps }) => (
        <View key={name} style={layout.tightStack}>
          <AppText variant="caption" color="textSecondary">
            {fieldProps.label}
          </AppText>
          <TextField
            {...fieldProps}
            value={form.fields[name]}
            onChangeText={text => form.updateField(name, text)}
            placeholder="Optional"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </View>
      ))}
    </Card>
  );
}
