// AssemblyScript, compiled to WebAssembly SIMD. A tensor is the address of 32-bit floats, pixel
// after pixel, with each pixel's channels together. Sizes named `bytes` are multiples of 16.
export { hardSigmoid, hardSwish, relu, sigmoid, swish } from './activations';
export { attend, attentionScratch } from './attention';
export { convolutionScratch, convolve } from './convolution';
export { convolveDepthwise } from './depthwise';
export { add, average, copy, multiply } from './elementwise';
