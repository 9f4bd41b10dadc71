import { findWordingIssues } from '../../utils/wordingCheck.js';
import CheckedText from './CheckedText.js';
import SectionCard from './SectionCard.js';

export default function BuyerProfileSection({ values, isWriting, isLive }) {
  const text = values.buyerProfile;
  return (
    <SectionCard isWriting={isWriting}>
      <CheckedText text={text} issues={isLive ? [] : findWordingIssues(text)} />
    </SectionCard>
  );
}
