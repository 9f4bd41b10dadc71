import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Notice from '../Notice.js';

/** Shows text with each of issues highlighted, followed by the reason for each. */
export default function CheckedText({ text, issues }) {
  const colors = useTheme();
  const highlight = {
    color: colors.warning,
    backgroundColor: colors.warningBackground,
  };
  const getPhrase = issue => text.slice(issue.startIndex, issue.endIndex);

  return (
    <>
      <AppText selectable>
        {issues.flatMap((issue, index) => [
          text.slice(issues[index - 1]?.endIndex ?? 0, issue.startIndex),
          <Text key={issue.startIndex} style={[styles.phrase, highlight]}>
            {getPhrase(issue)}
          </Text>,
        ])}
        {text.slice(issues.at(-1)?.endIndex ?? 0)}
      </AppText>
      {issues.map(issue => (
        <Notice
          key={issue.startIndex}
          icon="scale-balance"
          tone="warning"
          heading={`Check “${getPhrase(issue)}”`}
          advice={issue.reason}
          isAnnounced={false}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  phrase: { fontFamily: FONTS.semiBold },
});
