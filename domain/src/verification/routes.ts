import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { doneSchema, idParams, queueQueryFields, pageSchema } from '../api/shapes';
import { choice } from '../values/text';
import {
  IDENTITY_IMAGES,
  identityDetailsSchema,
  myVerificationSchema,
  queuedCheckSchema,
  rejectionSchema,
  REVIEW_STATUSES,
  verificationReviewSchema,
} from './schemas';

export const verificationRoutes = defineRoutes('verification', {
  mine: {
    method: 'GET',
    path: '/me/verification',
    access: 'member',
    summary: 'Where my identity check stands',
    response: myVerificationSchema,
  },
  submit: {
    method: 'POST',
    path: '/me/verification',
    access: 'member',
    summary: 'Send my details, photo ID and selfie for review',
    body: identityDetailsSchema,
    files: IDENTITY_IMAGES,
    response: myVerificationSchema,
  },
});

export const verificationStaffRoutes = defineRoutes('admin', {
  verifications: {
    method: 'GET',
    path: '/admin/verifications',
    access: 'admin',
    summary: 'Identity checks: those waiting oldest first, those decided newest first',
    query: z.object({ ...queueQueryFields, status: choice(REVIEW_STATUSES).default('pending') }),
    response: pageSchema(queuedCheckSchema),
  },
  verification: {
    method: 'GET',
    path: '/admin/verifications/:id',
    access: 'admin',
    summary: 'One identity check, with its legal name and birth date. The read is audited',
    params: idParams,
    response: verificationReviewSchema,
  },
  identityImage: {
    method: 'GET',
    path: '/admin/verifications/:id/images/:image',
    access: 'admin',
    summary: 'The ID photo or selfie of a waiting check. Each view is audited',
    params: idParams.extend({ image: choice(IDENTITY_IMAGES) }),
    response: 'image',
  },
  approveVerification: {
    method: 'POST',
    path: '/admin/verifications/:id/approve',
    access: 'admin',
    summary: 'Verify the member and destroy the images',
    params: idParams,
    response: verificationReviewSchema,
  },
  rejectVerification: {
    method: 'POST',
    path: '/admin/verifications/:id/reject',
    access: 'admin',
    summary: 'Reject with a reason and destroy the images',
    params: idParams,
    body: rejectionSchema,
    response: verificationReviewSchema,
  },
  unlockVerification: {
    method: 'POST',
    path: '/admin/members/:id/unlock-verification',
    access: 'admin',
    summary: 'Give a rejected member three fresh attempts',
    params: idParams,
    response: doneSchema,
  },
});
