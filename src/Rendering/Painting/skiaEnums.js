// The values of React Native Skia's enums. Importing them would install the native module, which Node cannot load.
export const AlphaType = { Premul: 2 };
export const BlendMode = { ColorDodge: 18, ColorBurn: 19 };
export const BlurStyle = { Normal: 0 };
export const ClipOp = { Intersect: 1 };
export const ColorType = { RGBA_8888: 4 };
export const FilterMode = { Nearest: 0, Linear: 1 };
export const ImageFormat = { JPEG: 3 };
export const FontHinting = { None: 0 };
export const MipmapMode = { None: 0, Linear: 2 };
export const PaintStyle = { Fill: 0, Stroke: 1 };
export const TileMode = { Clamp: 0 };
