import NumberedList from '../NumberedList.js';
import SectionCard from './SectionCard.js';

export default function PhotoTipsSection({ values, isWriting }) {
  return (
    <SectionCard isWriting={isWriting}>
      <NumberedList items={values.photoTips} />
    </SectionCard>
  );
}
