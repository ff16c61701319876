import { circleRoutes } from '@movematch/domain';
import { addCircle, firstCircleOf } from '../circles';
import type { TestHomeowner } from '../profiles';
import type { Prepare, RouteCase } from './examples';
import { MEMBERS, OUTSIDERS, VERIFIED, type Outcomes } from './outcomes';

/** A block with someone outside the circle changes nothing in it. */
const IN_CIRCLE: Outcomes = { ...VERIFIED, ...OUTSIDERS };

const invited: Prepare = async ({ stage }) => {
  const [first, second] = (await addCircle(stage.server)) as [TestHomeowner, TestHomeowner];
  const params = { id: (await firstCircleOf(first)).id };
  await first.call(circleRoutes.joinCircle, { params });
  return { client: second, params };
};

export const circleCases: RouteCase[] = [
  [circleRoutes.circles, VERIFIED],
  [circleRoutes.formedCircles, MEMBERS],
  [
    circleRoutes.chooseCircles,
    MEMBERS,
    async (scenes) => ({ client: await scenes.newcomer(), body: { joinsCircles: false } }),
  ],
  [circleRoutes.circle, IN_CIRCLE, invited],
  [circleRoutes.joinCircle, IN_CIRCLE, invited],
  [circleRoutes.leaveCircle, IN_CIRCLE, invited],
];
