import { useBrowsing } from '../../context/BrowsingContext';
import { useHomePoint, useSearchPoint } from '../../hooks/useSearchPoint';
import { PlaceSheet } from '../places/PlaceSheet';

export const SearchPointSheet = ({ onClose }) => {
  const { setChosenPoint } = useBrowsing();
  const { point } = useSearchPoint();
  const homePoint = useHomePoint();
  return (
    <PlaceSheet
      title="Where should we look?"
      shortcuts={[
        homePoint && {
          title: 'Home',
          subtitle: homePoint.label,
          icon: 'home-outline',
          place: homePoint,
        },
      ]}
      nearPoint={point}
      onSelect={({ lat, lng, label, source = 'place' }) =>
        setChosenPoint({ lat, lng, label, source })
      }
      onClose={onClose}
    />
  );
};
