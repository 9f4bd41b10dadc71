import { memo } from 'react';
import { ActivityIndicator } from 'react-native';

import ProgressBar from '../../components/ProgressBar.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { REPORT_SECTIONS } from '../../constants/sections.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTheme } from '../../hooks/useTheme.js';
import JobThumbnail from './JobThumbnail.js';

function ProgressHeader({ status, sectionCount }) {
  const colors = useTheme();
  useAnnouncement(status);

  return (
    <ScreenHeader
      title="Writing your report"
      subtitle={status}
      leading={<JobThumbnail />}
      subtitleIcon={
        <ActivityIndicator aria-label="Working" color={colors.onBrand} />
      }
    >
      <ProgressBar
        label="Report progress"
        value={sectionCount}
        maxValue={REPORT_SECTIONS.length}
        color="onBrand"
        trackColor="onBrandTrack"
      />
    </ScreenHeader>
  );
}

export default memo(ProgressHeader);
