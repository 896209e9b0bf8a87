import { useNavigation } from '@react-navigation/native';
import { useAfter } from '../../hooks/useAction.js';
import { useJob } from '../../hooks/useJobs.js';
import { stageOf } from './jobStage.js';

/** A question about a job closes when the job moves on, whoever moved it and however we heard. */
export function useCloseAsJobMoves(job, isAnswered = false) {
  const navigation = useNavigation();
  const latest = useJob(job.id).data ?? job;
  useAfter(isAnswered || stageOf(latest) !== stageOf(job), () => navigation.goBack());
}
