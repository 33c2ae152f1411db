export { Board } from './Pages/Board';
export { Guide } from './Pages/Guide';
