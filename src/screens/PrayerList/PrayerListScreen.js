import { NotFound } from '../../components/NotFound';
import { GROUP_IDS } from '../../services/prayers/categories';
import { useLibrary } from '../../stores/hooks';
import { DeityPrayers } from './DeityPrayers';
import { GroupPrayers } from './GroupPrayers';

/** Lists the prayers of `route.params.groupId` or of `route.params.deityId`. */
export function PrayerListScreen({ route }) {
  const { groupId, deityId } = route.params ?? {};
  const deity = useLibrary((state) => state.deitiesById.get(deityId));
  if (GROUP_IDS.includes(groupId)) return <GroupPrayers groupId={groupId} />;
  if (deity) return <DeityPrayers deity={deity} />;
  return <NotFound />;
}
