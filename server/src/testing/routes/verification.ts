import { verificationRoutes, verificationStaffRoutes } from '@movematch/domain';
import { about, shortPage, type Prepare, type RouteCase } from './examples';
import { MEMBERS, STAFF } from './outcomes';

const onCheck = about((scenes) => scenes.pendingCheck());

const submittingIdentity: Prepare = async (scenes) => ({
  client: await scenes.newcomer(false),
  body: { legalName: 'Invented Member', dob: '1950-01-01' },
  files: { idImage: scenes.stage.photo, selfie: scenes.stage.photo },
});

const unlocking: Prepare = async (scenes) => {
  const { member, id } = await scenes.pendingCheck();
  await scenes.stage.staff.call(verificationStaffRoutes.rejectVerification, {
    params: { id },
    body: { reason: 'Blurred' },
  });
  return { params: { id: member.id } };
};

export const verificationCases: RouteCase[] = [
  [verificationRoutes.mine, MEMBERS],
  [
    verificationRoutes.submit,
    { ...MEMBERS, stranger: 'already_verified', admin: 'already_verified' },
    submittingIdentity,
  ],
  [verificationStaffRoutes.verifications, STAFF, shortPage],
  [verificationStaffRoutes.verification, STAFF, onCheck('staff')],
  [
    verificationStaffRoutes.identityImage,
    STAFF,
    async (scenes) => ({ params: { id: (await scenes.pendingCheck()).id, image: 'selfie' } }),
  ],
  [verificationStaffRoutes.approveVerification, STAFF, onCheck('staff')],
  [verificationStaffRoutes.rejectVerification, STAFF, onCheck('staff', () => ({ reason: 'Blurred' }))],
  [verificationStaffRoutes.unlockVerification, STAFF, unlocking],
];
