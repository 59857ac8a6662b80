import { Icon } from '../components/Icon';
import { useCollections } from '../stores/hooks';

/** Returns the props that make a `ListRow` a checkbox for whether the collection holds the prayer. */
export function useMembershipCheckbox(collectionId, prayerId) {
  const isIncluded = useCollections(
    (state) => state.collections.find(({ id }) => id === collectionId)?.prayerIds.includes(prayerId) ?? false,
  );
  const togglePrayer = useCollections((state) => (isIncluded ? state.removePrayer : state.addPrayer));
  return {
    role: 'checkbox',
    'aria-checked': isIncluded,
    trailing: (
      <Icon
        name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isIncluded ? 'primary' : 'onSurfaceVariant'}
      />
    ),
    onPress: () => togglePrayer(collectionId, prayerId),
  };
}
