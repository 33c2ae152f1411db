export { About } from './Pages/About';
export { Board } from './Pages/Board';
export { Dice } from './Pages/Dice';
export { Guide } from './Pages/Guide';
export { LicenseText } from './Pages/LicenseText';
export { Licenses } from './Pages/Licenses';
export { Settings } from './Pages/Settings';
export { ShoppingGuide } from './Pages/ShoppingGuide';
