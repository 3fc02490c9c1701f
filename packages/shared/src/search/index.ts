export * from './composedReading.ts';
export * from './createClientSearch.ts';
export * from './highlight.ts';
export { toFullWidth, toKanaKey } from './kanaKey.ts';
export { toNationalDigits } from './phoneDigits.ts';
export { SECTIONS, type Section, type SectionStart } from './sections.ts';
