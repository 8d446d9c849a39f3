import { downloadMissingImages } from '../../sync/downloadGuide';
import { Mutex } from '../../utils/Mutex';
import { guideApi, guideEntriesSynchronized } from '../endpoints/guideApi';
import type { StartListening } from '../rootReducer';
import { synchronizationStarted } from '../slices/appSlice';

/** Keeps every entry and image on the phone, whether or not a guide screen is mounted. */
export function addGuideListeners(startListening: StartListening): void {
  startListening({
    actionCreator: synchronizationStarted,
    effect: async (_action, { dispatch }) => {
      await dispatch(
        guideApi.endpoints.downloadGuide.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
    },
  });

  const imageMutex = new Mutex();
  startListening({
    actionCreator: guideEntriesSynchronized,
    effect: async (_action, { dispatch, extra }) => {
      const download = imageMutex.runExclusive(() =>
        downloadMissingImages(extra, (imageUrl) =>
          dispatch(guideApi.util.invalidateTags([{ type: 'LocalGuide', id: imageUrl }])),
        ),
      );
      // With full storage the images stay missing until a later synchronisation.
      await Promise.allSettled([download]);
    },
  });
}
