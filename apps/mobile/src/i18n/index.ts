export * from './describe-error';
export * from './describe-text-error';
export * from './format-relative-date';
export * from './i18n';
