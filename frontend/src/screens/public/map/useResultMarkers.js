import { formatFee } from '@chalklane/common/listings/format';
import { formatMoney } from '@chalklane/common/money';
import { formatCount } from '@chalklane/common/text';
import { useState } from 'react';
import { ClusterMarker, PriceMarker, SearchPointMarker } from '../../../components/maps/Markers';

const buildPinMarker = (listing, isSelected, onPress) => {
  const { id, name, lat, lng, feeFrom, currency, feePeriod } = listing;
  const price = formatMoney(feeFrom, currency);
  return {
    key: `${id}:${price}:${isSelected}`,
    lat,
    lng,
    label: `${name}, from ${formatFee(feeFrom, currency, feePeriod)}`,
    content: <PriceMarker price={price} isSelected={isSelected} />,
    onPress,
  };
};

const buildClusterMarker = ({ lat, lng, count }, onPress) => ({
  key: `${lat}:${lng}:${count}`,
  lat,
  lng,
  label: `${formatCount(count, 'listing')} here`,
  content: <ClusterMarker count={count} />,
  onPress,
});

/**
 * Returns the MapMarkers of `results`, and the tapped one's `{listings, count}` as `selection` until
 * the search changes. A cluster that zooming can split calls `onZoom(bounds)` instead.
 */
export const useResultMarkers = ({ point, search, results, onZoom }) => {
  const { pins = [], clusters = [] } = results ?? {};
  const searchKey = JSON.stringify([point, search]);
  const [lastSelection, setLastSelection] = useState(null);
  const selection = lastSelection?.searchKey === searchKey ? lastSelection : null;
  const isSelected = ({ id }) => id === selection?.listings[0].id;

  const selectListings = (listings, count) => setLastSelection({ searchKey, listings, count });
  const openCluster = ({ listings, count, bounds }) =>
    listings.length > 0 ? selectListings(listings, count) : onZoom(bounds);
  const toPinMarker = (listing) =>
    buildPinMarker(listing, isSelected(listing), () => selectListings([listing], 1));

  const markers = [
    { key: 'searchPoint', lat: point.lat, lng: point.lng, content: <SearchPointMarker /> },
    ...pins.filter((listing) => !isSelected(listing)).map(toPinMarker),
    ...clusters.map((cluster) => buildClusterMarker(cluster, () => openCluster(cluster))),
    ...pins.filter(isSelected).map(toPinMarker),
  ];
  return { markers, selection, clearSelection: () => setLastSelection(null) };
};
