import { useNavigation } from '@react-navigation/native';
import { refTo } from '../../includes/roster/DutyRefs';

/** Opens a duty by its ref, so that the screen keeps it through a sync that changes its id. */
export function useOpenDuty() {
  const navigation = useNavigation();
  return duty => navigation.navigate('DutyDetail', { dutyRef: refTo(duty) });
}
