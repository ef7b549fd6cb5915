import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as promotionApi from '../api/promotion';
import { useShareDownload } from './useShareDownload';

/** Counts one view of a listing. A failure loses only that count, so it is not shown. */
export const useRecordListingView = (listingId) => {
  const { mutate: recordView } = useMutation({ mutationFn: promotionApi.recordListingView });
  useEffect(() => {
    if (listingId) recordView(listingId);
  }, [listingId, recordView]);
};

export const getPromotionOptions = (listingId) => ({
  // Under 'listings', so that saving or unpublishing the listing refetches it.
  queryKey: ['listings', 'promotion', listingId],
  queryFn: () => promotionApi.getPromotion(listingId),
});

export const usePromotion = (listingId) => useQuery(getPromotionOptions(listingId));

export const useSharePoster = (listing) => {
  const { mutate, isPending } = useShareDownload();
  const sharePoster = () =>
    mutate({
      url: promotionApi.getPosterPath(listing.id),
      fileName: `${listing.name} poster.pdf`,
      mimeType: 'application/pdf',
    });
  return { sharePoster, isPending };
};
