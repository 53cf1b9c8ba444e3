import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useUploadListingPhotoMutation} from '../Services/Api/listingsApi';

/**
 * @typedef {object} ListingPhoto
 * @property {string} key
 * @property {string} uri The server's thumbnail, or the picked file.
 * @property {string} [id] Present once the server has the photo.
 * @property {object} [image] The PickedImage, kept for a retry.
 * @property {number} [progress] From 0 to 1.
 * @property {import('../Services/Api/httpClient').ApiError} [error]
 */

/** Edits a listing's photos, of which the first is the cover. A new photo is uploaded at once. */
export function useListingPhotos({photoIds = [], thumbnails}) {
  const [sendPhoto] = useUploadListingPhotoMutation();
  const [photos, setPhotos] = useState(() =>
    photoIds.map((id, index) => ({key: id, id, uri: thumbnails[index]})),
  );

  function updatePhoto(key, changes) {
    setPhotos(current =>
      current.map(photo =>
        photo.key === key ? {...photo, ...changes} : photo,
      ),
    );
  }

  async function uploadPhoto({key, image}) {
    updatePhoto(key, {progress: 0, error: undefined});
    const {data, error} = await sendPhoto({
      image,
      onProgress: progress => updatePhoto(key, {progress}),
    });
    updatePhoto(key, {id: data?.id, error});
  }

  function addPhoto(image) {
    const photo = {key: nanoid(), uri: image.uri, image};
    setPhotos(current => [...current, photo]);
    uploadPhoto(photo);
  }

  function removePhoto({key}) {
    setPhotos(current => current.filter(photo => photo.key !== key));
  }

  function setCover({key}) {
    setPhotos(current => [
      ...current.filter(photo => photo.key === key),
      ...current.filter(photo => photo.key !== key),
    ]);
  }

  return {
    /** @type {ListingPhoto[]} */
    photos,
    isDirty: photos.map(({key}) => key).join() !== photoIds.join(),
    isUploaded: photos.every(({id}) => id !== undefined),
    addPhoto,
    uploadPhoto,
    removePhoto,
    setCover,
  };
}
