import { hasFitProfile } from '@clothing-rental/rules/score';
import { preferredSize } from '@clothing-rental/rules/sizes';
import { useState } from 'react';
import { ClosetButton } from '../../Components/catalog/ClosetButton';
import { Heart } from '../../Components/catalog/Heart';
import { HeldPieceNote } from '../../Components/catalog/HeldPieceNote';
import { ItemDetails, ItemTitle, Prices } from '../../Components/catalog/ItemFacts';
import { NeverSend } from '../../Components/catalog/NeverSend';
import { SizeChart } from '../../Components/catalog/SizeChart';
import { SizePicker } from '../../Components/catalog/SizePicker';
import { WhyThisPiece } from '../../Components/catalog/WhyThisPiece';
import { Button } from '../../Components/controls/Button';
import { TaggedLooks } from '../../Components/feed/TaggedLooks';
import { Row, Section } from '../../Components/layout/Boxes';
import { Padded, Page, Scroll } from '../../Components/layout/Page';
import { PhotoPager } from '../../Components/layout/PhotoPager';
import { Sheet } from '../../Components/layout/Sheet';
import { FitSummary, ItemReviews } from '../../Components/reviews/ItemReviews';
import { Loaded } from '../../Components/status/Loaded';
import { useCloset } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { useItem } from '../../hooks/data/useCatalog';

function ItemDetail({ itemId }) {
  const member = useMember();
  const query = useItem(itemId);
  const item = query.data;
  const entry = useCloset().entries.find((candidate) => candidate.itemId === itemId);
  const [chosenSize, setChosenSize] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const size = chosenSize ?? entry?.size ?? (item && preferredSize(item, member));
  const closeSheet = () => setOpenSheet(null);

  function chooseSize(chosen) {
    setChosenSize(chosen);
    closeSheet();
  }

  const sizePicker = <SizePicker item={item} value={size} onChange={chooseSize} />;
  const footer = item && (
    <Row gap={8}>
      <Heart item={item} fill="quiet" />
      <ClosetButton
        item={item}
        size={size}
        entry={entry}
        onNeedsSize={() => setOpenSheet('sizes')}
      />
    </Row>
  );

  return (
    <Page title={item?.brand ?? 'Piece'} footer={footer}>
      <Loaded query={query}>
        {() => (
          <Scroll query={query} flush>
            <PhotoPager urls={item.photoUrls} label={item.name} />
            <Padded>
              <ItemTitle item={item} />
              <HeldPieceNote item={item} />
              {item.status === 'live' && (
                <Section
                  title="Size"
                  action={
                    <Button
                      kind="text"
                      icon="ruler"
                      label="Size chart"
                      onPress={() => setOpenSheet('chart')}
                    />
                  }
                >
                  {sizePicker}
                  <FitSummary itemId={item.id} />
                </Section>
              )}
              <Prices
                item={item}
                note="Renting is part of your plan. Pay the member price only if you keep it."
              />

              {item.status !== 'incoming' && <ItemReviews itemId={item.id} />}
              <TaggedLooks itemId={item.id} />
              {item.status === 'live' && item.terms && hasFitProfile(member) && (
                <WhyThisPiece item={item} />
              )}
              <ItemDetails item={item} />
              <NeverSend item={item} />
            </Padded>
          </Scroll>
        )}
      </Loaded>
      {openSheet === 'chart' && <SizeChart category={item.category} onClose={closeSheet} />}
      {openSheet === 'sizes' && (
        <Sheet title="Choose a size" onClose={closeSheet}>
          {sizePicker}
        </Sheet>
      )}
    </Page>
  );
}

// A banner can put another item on this screen, and the member's choice of size must not carry
// over.
export function ItemDetailScreen({ route: { params } }) {
  return <ItemDetail key={params.itemId} itemId={params.itemId} />;
}
