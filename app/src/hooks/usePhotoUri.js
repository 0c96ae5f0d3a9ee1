import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

export const PhotoCacheContext = createContext(null);

/** Returns the local URI of a product photo, or undefined until it has been downloaded. */
export default function usePhotoUri(photoUrl) {
  const store = useContext(PhotoCacheContext);
  useEffect(() => store.getState().prioritizePhoto(photoUrl), [store, photoUrl]);
  return useStore(store, (state) => (photoUrl ? state.getPhotoUri(photoUrl) : undefined));
}
