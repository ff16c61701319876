import { PROPERTY_TYPES } from '@movematch/domain';
import { i18n } from '@/i18n';

export const TYPE_OPTIONS = PROPERTY_TYPES.map((type) => ({ value: type, label: i18n.t(`common.home.type.${type}`) }));
