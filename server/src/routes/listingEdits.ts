import { clientIdSchema, idParamsSchema } from '../schemas/common.js';
import {
  editableListingSchema,
  listingChangesSchema,
  listingSubmissionSchema,
  newListingSchema,
  photoOrderSchema,
} from '../schemas/listingEdits.js';
import { photoParamsSchema, photoSchema } from '../schemas/photos.js';
import { archiveListing, relistListing } from '../services/listings/archiveListing.js';
import {
  createListing,
  discardDraft,
  duplicateListing,
} from '../services/listings/draftListings.js';
import { submitListing, updateListing } from '../services/listings/editListing.js';
import { getEditableListing } from '../services/listings/editableListing.js';
import {
  addListingPhoto,
  removeListingPhoto,
  reorderListingPhotos,
} from '../services/photos/listingPhotos.js';
import { defineRoute } from './framework/defineRoute.js';
import { definePhotoBody, readPhotoBody } from './framework/photoBody.js';

export const listingEditRoutes = [
  defineRoute({
    method: 'post',
    path: '/properties',
    operationId: 'createListing',
    summary: 'Create a draft listing',
    access: 'completeProfile',
    body: newListingSchema,
    status: 201,
    response: editableListingSchema,
    handle: ({ context, caller, body }) => createListing(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/properties/:id/editable',
    operationId: 'getEditableListing',
    summary: "Get one of the caller's listings with every field that they can edit",
    access: 'user',
    params: idParamsSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params }) => getEditableListing(context, caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/properties/:id',
    operationId: 'updateListing',
    summary: 'Change fields of a listing',
    access: 'user',
    params: idParamsSchema,
    body: listingChangesSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params, body }) => updateListing(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/properties/:id',
    operationId: 'discardDraft',
    summary: 'Delete a draft that was never submitted',
    access: 'user',
    params: idParamsSchema,
    response: null,
    handle: ({ context, caller, params }) => discardDraft(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/properties/:id/submit',
    operationId: 'submitListing',
    summary: 'Submit a listing for verification',
    access: 'completeProfile',
    params: idParamsSchema,
    body: listingSubmissionSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params, body }) =>
      submitListing(context, caller, params.id, body.version),
  }),
  defineRoute({
    method: 'post',
    path: '/properties/:id/archive',
    operationId: 'archiveListing',
    summary: 'Archive a listing',
    access: 'user',
    params: idParamsSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params }) => archiveListing(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/properties/:id/relist',
    operationId: 'relistListing',
    summary: 'Return an archived listing to draft',
    access: 'user',
    params: idParamsSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params }) => relistListing(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/properties/:id/duplicate',
    operationId: 'duplicateListing',
    summary: 'Copy a listing and its photos into a new draft',
    access: 'completeProfile',
    params: idParamsSchema,
    body: clientIdSchema,
    status: 201,
    response: editableListingSchema,
    handle: ({ context, caller, params, body }) =>
      duplicateListing(context, caller, params.id, body.id),
  }),
  defineRoute({
    method: 'post',
    path: '/properties/:id/photos',
    operationId: 'addListingPhoto',
    summary: 'Add a photo after the existing ones',
    access: 'user',
    params: idParamsSchema,
    customBody: definePhotoBody(clientIdSchema),
    status: 201,
    response: photoSchema,
    handle: ({ context, caller, params, request }) =>
      addListingPhoto(context, caller, params.id, readPhotoBody(request, clientIdSchema)),
  }),
  defineRoute({
    method: 'put',
    path: '/properties/:id/photos/order',
    operationId: 'reorderListingPhotos',
    summary: 'Set the order of the photos. The first is the cover',
    access: 'user',
    params: idParamsSchema,
    body: photoOrderSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params, body }) =>
      reorderListingPhotos(context, caller, params.id, body.photoIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/properties/:id/photos/:photoId',
    operationId: 'removeListingPhoto',
    summary: 'Remove a photo',
    access: 'user',
    params: photoParamsSchema,
    response: editableListingSchema,
    handle: ({ context, caller, params }) =>
      removeListingPhoto(context, caller, params.id, params.photoId),
  }),
];
