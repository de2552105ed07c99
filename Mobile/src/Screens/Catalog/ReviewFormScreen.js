import { FITS, REVIEW_LIMIT, REVIEW_PHOTO_LIMIT } from '@clothing-rental/rules/reviews';
import { reviewSchema } from '@clothing-rental/rules/schemas/reviews';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { ItemLine } from '../../Components/catalog/ItemLine';
import { Button } from '../../Components/controls/Button';
import { ChoiceField, SubmitButton, TextField } from '../../Components/forms/Fields';
import { Labelled } from '../../Components/forms/Input';
import { PhotoChooser } from '../../Components/forms/PhotoChooser';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card } from '../../Components/layout/Boxes';
import { ConfirmSheet } from '../../Components/layout/ConfirmSheet';
import { Page, Scroll } from '../../Components/layout/Page';
import { Stars } from '../../Components/preview/RatingControls';
import { EmptyState } from '../../Components/status/EmptyState';
import { Loaded } from '../../Components/status/Loaded';
import { useItem } from '../../hooks/data/useCatalog';
import { useReviewToEdit } from '../../hooks/data/useReviews';
import { useChange } from '../../hooks/data/useServerData';
import { useFinish } from '../../hooks/forms/useFinish';
import { photosSchema, savedPhotos, usePhotosField } from '../../hooks/forms/usePhotosField';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { reviewsApi } from '../../services/api/reviews';

const formSchema = reviewSchema.omit({ photoUrls: true }).extend({
  fit: z.enum(Object.keys(FITS), 'Choose how it fit.'),
  photos: photosSchema,
});

function valuesOf({ review, sizeRented }) {
  return {
    fit: review?.fit ?? '',
    sizeWorn: review?.sizeWorn ?? sizeRented,
    text: review?.text ?? '',
    stars: review?.stars ?? null,
    photos: savedPhotos(review?.photoUrls),
  };
}

function StarsField({ form }) {
  const { field } = useController({ control: form.control, name: 'stars' });
  const choose = ({ stars }) => field.onChange(stars === field.value ? null : stars);
  return (
    <Labelled label="Stars (optional)">
      <Stars rating={{ stars: field.value }} onChange={choose} />
    </Labelled>
  );
}

function DeleteReview({ itemId, onDeleted }) {
  const [isAsking, setIsAsking] = useState(false);
  const change = useChange(() => reviewsApi.remove(itemId), { onSuccess: onDeleted });
  return (
    <>
      <Button kind="danger" label="Delete review" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Delete your review?"
          message="Its photos go too. This can’t be undone."
          action="Delete review"
          kind="danger"
          change={change}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function ReviewForm({ item, own }) {
  const finish = useFinish();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useSchemaForm(formSchema, valuesOf(own), save);
  const photos = usePhotosField(form);

  async function save({ photos: _photos, ...review }) {
    const photoUrls = await photos.upload();
    await reviewsApi.save(item.id, { ...review, photoUrls });
    finish('Thank you for your review');
  }

  function showDeleted() {
    setIsDeleted(true);
    requestAnimationFrame(() => finish('Review deleted'));
  }

  return (
    <Page
      title="Review"
      footer={<SubmitButton form={form} isLong label={own.review ? 'Save' : 'Post review'} />}
    >
      <Scroll isLocked={form.isSubmitting}>
        <Card>
          <ItemLine item={item} photoWidth={72} />
        </Card>
        <Card>
          <ChoiceField
            form={form}
            name="fit"
            label="How did it fit?"
            options={Object.keys(FITS)}
            labelOf={(fit) => FITS[fit]}
          />
          <ChoiceField
            form={form}
            name="sizeWorn"
            label="Size worn"
            options={item.sizes.map(({ size }) => size)}
          />
          <TextField
            form={form}
            name="text"
            label="Your review"
            placeholder="Where was it snug or loose? How did you style it?"
            multiline
            limit={REVIEW_LIMIT}
          />
          <StarsField form={form} />
        </Card>
        <PhotoChooser photos={photos.value} limit={REVIEW_PHOTO_LIMIT} onChange={photos.onChange} />
        {own.review && <DeleteReview itemId={item.id} onDeleted={showDeleted} />}
      </Scroll>
      {!isDeleted && <UnsavedGuard form={form} />}
    </Page>
  );
}

export function ReviewFormScreen({ navigation, route }) {
  const { itemId } = route.params;
  const item = useItem(itemId);
  const own = useReviewToEdit(itemId);

  if (item.data && own.data?.sizeRented) {
    return <ReviewForm item={item.data} own={own.data} />;
  }
  return (
    <Page title="Review">
      <Loaded query={item.data ? own : item}>
        {() => (
          <EmptyState
            icon="tape-measure"
            message="You can review a piece once it is returned or yours."
            action="See this piece"
            onPress={() => navigation.replace('ItemDetail', { itemId })}
          />
        )}
      </Loaded>
    </Page>
  );
}
