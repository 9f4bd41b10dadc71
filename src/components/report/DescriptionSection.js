import { View } from 'react-native';

import { SIZES } from '../../constants/theme.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useSystemActions } from '../../hooks/useSystemActions.js';
import { formatCount } from '../../utils/format.js';
import { findWordingIssues } from '../../utils/wordingCheck.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import EqualRow from '../EqualRow.js';
import Icon from '../Icon.js';
import layout from '../layout.js';
import CheckedText from './CheckedText.js';
import SectionCard from './SectionCard.js';

export default function DescriptionSection({ values, isWriting, isLive }) {
  const copyText = useCopyText();
  const { shareText } = useSystemActions();
  const text = values.listingDescription;

  if (isLive) {
    return (
      <SectionCard isWriting={isWriting}>
        <AppText>{text}</AppText>
      </SectionCard>
    );
  }

  const issues = findWordingIssues(text);
  return (
    <SectionCard>
      <CheckedText text={text} issues={issues} />
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="caption" color="textSecondary">
          {formatCount([...text].length, 'character')}
        </AppText>
        {issues.length === 0 && (
          <View style={[layout.tightRow, layout.shrink]}>
            <Icon name="check" color="success" size={SIZES.iconSmall} />
            <AppText variant="caption" color="success" style={layout.shrink}>
              No flagged wording found
            </AppText>
          </View>
        )}
      </View>
      <EqualRow>
        <Button
          title="Copy"
          icon="content-copy"
          variant="secondary"
          onPress={() => copyText(text, 'Description')}
        />
        <Button
          title="Share"
          icon="share-variant-outline"
          variant="secondary"
          onPress={() => shareText(text)}
        />
      </EqualRow>
    </SectionCard>
  );
}
