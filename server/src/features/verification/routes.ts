import { DONE, verificationRoutes as routes, verificationStaffRoutes as staff } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { decideVerification, unlockVerification } from './decisions';
import { listReviews, viewImage, viewReview } from './queue';
import { readMyVerification } from './records';
import { submitVerification } from './submission';

export const endpoints = [
  handle(routes.mine, ({ ctx, caller }) => readMyVerification(ctx, caller.id)),
  handle(routes.submit, ({ ctx, caller, body, files }) => submitVerification(ctx, caller.id, body, files)),
  handle(staff.verifications, ({ ctx, query }) => listReviews(ctx, query)),
  handle(staff.verification, ({ ctx, caller, params }) => viewReview(ctx, caller.id, params.id)),
  handle(staff.identityImage, ({ ctx, caller, params }) => viewImage(ctx, caller.id, params.id, params.image)),
  handle(staff.approveVerification, ({ ctx, caller, params }) =>
    decideVerification(ctx, caller.id, params.id, { status: 'verified' }),
  ),
  handle(staff.rejectVerification, ({ ctx, caller, params, body }) =>
    decideVerification(ctx, caller.id, params.id, { status: 'rejected', reason: body.reason }),
  ),
  handle(staff.unlockVerification, ({ ctx, caller, params }) =>
    unlockVerification(ctx, caller.id, params.id).then(() => DONE),
  ),
];
