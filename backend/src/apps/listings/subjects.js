import { getCategoryLabel, getSubcategory } from '@chalklane/common/catalogue';
import { listOfferedSubjects } from '@chalklane/common/listings/offerings';
import { ValidationError } from '../../platform/errors.js';

const isInCategory = (key, category) =>
  category === null || getSubcategory(key).categories.includes(category);

const assertInCategory = (field, keys, category) => {
  const foreignKey = keys.find((key) => !isInCategory(key, category));
  if (!foreignKey) return;
  throw new ValidationError({
    [field]: `${getSubcategory(foreignKey).label} isn’t part of ${getCategoryLabel(category)}`,
  });
};

/**
 * Applies `changes` so that every offering's subject is a subcategory, and every subcategory belongs
 * to the category. Stored values give way to the ones in `changes`.
 * @returns {{subcategories: string[], offerings: object[]}}
 */
export const resolveSubjects = (listing, changes) => {
  const { category = listing.category } = changes;
  assertInCategory('subcategories', changes.subcategories ?? [], category);
  assertInCategory('offerings', listOfferedSubjects(changes.offerings ?? []), category);

  const replacedSubjects = changes.offerings ? listOfferedSubjects(listing.offerings) : [];
  const keys =
    changes.subcategories ??
    listing.subcategories.filter(
      (key) => isInCategory(key, category) && !replacedSubjects.includes(key),
    );
  const offerings =
    changes.offerings ?? listing.offerings.filter(({ subject }) => keys.includes(subject));
  return { subcategories: [...new Set([...keys, ...listOfferedSubjects(offerings)])], offerings };
};
