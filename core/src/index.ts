export { parsePhone } from './phone';
export { parsePosition } from './position/parse-position';
