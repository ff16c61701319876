export { CircleScreen } from './CircleScreen';
export { CirclesScreen } from './CirclesScreen';
export { CirclesSetting } from './CirclesSetting';
export { MyCircles } from './MyCircles';
