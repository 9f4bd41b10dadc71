import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { REPORT_SECTIONS } from '../../constants/sections.js';
import { SPACING } from '../../constants/theme.js';
import { hasSectionContent } from '../../utils/sections.js';
import AppText from '../AppText.js';
import layout from '../layout.js';
import SectionHeading from '../SectionHeading.js';
import BudgetSection from './BudgetSection.js';
import BuyerProfileSection from './BuyerProfileSection.js';
import ConditionSection from './ConditionSection.js';
import DescriptionSection from './DescriptionSection.js';
import FurnitureSection from './FurnitureSection.js';
import PaletteSection from './PaletteSection.js';
import PhotoTipsSection from './PhotoTipsSection.js';
import ScoreSection from './ScoreSection.js';
import SectionCard from './SectionCard.js';
import StrategySection from './StrategySection.js';

const SECTION_COMPONENTS = {
  score: ScoreSection,
  condition: ConditionSection,
  strategy: StrategySection,
  palette: PaletteSection,
  furniture: FurnitureSection,
  photoTips: PhotoTipsSection,
  buyerProfile: BuyerProfileSection,
  budget: BudgetSection,
  description: DescriptionSection,
};

function EmptySection({ isLive }) {
  return (
    <SectionCard isWriting={isLive}>
      {!isLive && (
        <AppText color="textSecondary">
          Nothing suggested for this room.
        </AppText>
      )}
    </SectionCard>
  );
}

// Each progress event parses into new objects. Comparing by value limits the
// render to the section that changed.
const Section = memo(function Section({ section, onHeight, ...contentProps }) {
  const hasContent = hasSectionContent(section, contentProps.values);
  const Content = hasContent ? SECTION_COMPONENTS[section.key] : EmptySection;

  return (
    <View
      testID={`section-${section.key}`}
      onLayout={event => onHeight(section.key, event.nativeEvent.layout.height)}
      style={[layout.stack, styles.section]}
    >
      {section.icon && (
        <SectionHeading
          icon={section.icon}
          title={section.title}
          hint={hasContent ? section.hint : undefined}
        />
      )}
      <Content {...contentProps} />
    </View>
  );
}, isEqual);

/**
 * Draws the nine sections. A live report is still arriving: activeField names
 * the field being written. onHeight(sectionKey, height) must be stable.
 */
export default function ReportSections({
  report,
  isLive = false,
  activeField = null,
  onHeight,
}) {
  return REPORT_SECTIONS.map(section => (
    <Section
      key={section.key}
      section={section}
      values={Object.fromEntries(
        section.fields.map(field => [field, report[field]]),
      )}
      isLive={isLive}
      isWriting={section.fields.includes(activeField)}
      onHeight={onHeight}
    />
  ));
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.xl },
});
