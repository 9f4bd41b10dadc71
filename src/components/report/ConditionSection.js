import AppText from '../AppText.js';
import SectionCard from './SectionCard.js';

export default function ConditionSection({ values, isWriting }) {
  return (
    <SectionCard isWriting={isWriting}>
      <AppText selectable>{values.condition}</AppText>
    </SectionCard>
  );
}
