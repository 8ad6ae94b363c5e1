export * from './describe-error';
export * from './i18n';
