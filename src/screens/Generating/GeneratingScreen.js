import { useEffect, useRef } from 'react';

import { ROUTES } from '../../constants/routes.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useGenerationStore } from '../../hooks/useStores.js';
import GenerationFailure from './GenerationFailure.js';
import LiveReport from './LiveReport.js';

export default function GeneratingScreen({ navigation }) {
  const jobState = useGenerationStore(job => job.state);
  const reportId = useGenerationStore(job => job.savedReport?.id);
  const cancelGeneration = useGenerationStore(job => job.cancelGeneration);
  const readingPositionRef = useRef(null);

  useEffect(() => {
    if (jobState === 'done') {
      navigation.navigate(ROUTES.report, {
        reportId,
        initialPosition: readingPositionRef.current,
        origin: { name: ROUTES.newReport },
      });
    } else if (jobState === 'cancelled') {
      navigation.navigate(ROUTES.newReport);
    } else {
      readingPositionRef.current = null;
    }
  }, [jobState, navigation, reportId]);

  const openForm = () => navigation.navigate(ROUTES.newReport);
  useHardwareBack(jobState === 'failed' ? openForm : cancelGeneration);

  if (jobState === 'failed') {
    return <GenerationFailure onBack={openForm} />;
  }
  return (
    <LiveReport
      onReadingPosition={position => {
        readingPositionRef.current = position;
      }}
    />
  );
}
