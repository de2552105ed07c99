/*
 * How to see each screen of the app's address table. A screen has one stop or a list of them:
 *   params  fill in its address
 *   as      a member other than the scene's own
 *   shows   text that is there once it has loaded
 *   sheets  the buttons that open its sheets
 *   views   the radio buttons that switch its content, each with text that it then shows
 */

const everyone = ({ member, look }) => ({
  Feed: { shows: 'Too long?' },
  Account: { shows: 'Change password' },
  LookDetail: { params: { lookId: look.id }, shows: 'In this Look' },
  AuthorLooks: { params: { authorId: member.id }, shows: /^Hers$/ },
  NameAndPhoto: { shows: 'Members see your name' },
  Email: { shows: 'If you forget your password', sheets: [/^(Correct the address|Change email)$/] },
  Password: { shows: 'Current password' },
  NotFound: { shows: 'There is nothing at this address.' },
});

function member(scene) {
  const { box, worn, atHome, unmatched, purchase, look, otherLook, ready } = scene;
  const boxOf = ({ member: as, box: { id } }, sheet) => ({
    as,
    params: { shipmentId: id },
    shows: 'Timeline',
    sheets: [sheet],
  });

  return {
    ...everyone(scene),
    ForYou: { shows: 'From your stylist' },
    Browse: { shows: /^\d+ pieces$/, sheets: ['Category: any'] },
    Closet: [
      { shows: 'Unavailable', sheets: [/Sold-out Dress, size M/], views: { Favorites: worn.name } },
      { as: ready, shows: '4 of 4 picked', sheets: ['Ship'] },
    ],
    Shipments: { shows: 'pieces to wear' },
    LookDetail: [
      {
        params: { lookId: look.id },
        shows: 'In this Look',
        sheets: ['Delete Look', 'Options: Comment by Sample Other'],
      },
      { params: { lookId: otherLook.id }, shows: 'Size down · 1', sheets: ['Report Look'] },
    ],
    FitProfile: { shows: 'Your sizes', sheets: [/^Tops size/, 'Add to never send'] },
    Plans: { shows: 'Your plan', sheets: ['Upgrade to 7-item'] },
    ItemDetail: [
      { params: { itemId: worn.id }, shows: 'Snug.', sheets: ['Size chart', 'Never send this'] },
      {
        as: ready,
        params: { itemId: unmatched.id },
        shows: 'Nobody has reviewed',
        sheets: ['Choose a size'],
      },
    ],
    Reviews: { params: { itemId: worn.id }, shows: 'Snug.' },
    ReviewForm: { params: { itemId: worn.id }, shows: 'Size worn', sheets: ['Delete review'] },
    Preview: { shows: 'Would rent', views: { Rated: 'Would rent' } },
    StylistChat: [{ shows: 'Try this.' }, { as: ready, shows: 'Ask what to wear' }],
    ShipmentDetail: [
      boxOf(scene, 'Start a return'),
      boxOf(scene.queued, 'Cancel box'),
      boxOf(scene.shipped, 'It’s arrived'),
      boxOf(scene.returning, 'Take back this return'),
    ],
    Purchase: { params: { shipmentId: box.id, itemId: atHome.id }, shows: 'Pay $199' },
    Receipt: { params: { purchaseId: purchase.id }, shows: 'It’s yours' },
    NewLook: { shows: worn.name },
    Updates: { shows: 'commented on your Look' },
    Membership: { shows: 'Pieces out', sheets: ['Pause membership', 'Cancel membership'] },
    Charges: { shows: '4-item plan, one month' },
    Address: { shows: 'Street address' },
    Blocked: { shows: 'Sample Blocked' },
    DeleteAccount: [
      { shows: 'You have 3 pieces out.' },
      { as: ready, shows: 'What goes', sheets: ['Delete my account'] },
    ],
  };
}

const ops = (scene) => ({
  ...everyone(scene),
  Inbox: {
    shows: 'Start packing',
    views: { 'Reported 3': 'In dispute', 'Comments 1': 'Lovely', 'Reviews 1': 'Snug.' },
  },
  Stock: { shows: 'Sample Piece' },
  Members: { shows: 'Sample Other' },
  LookDetail: { ...everyone(scene).LookDetail, sheets: ['Remove Look'] },
  ShipmentDetail: {
    params: { shipmentId: scene.shipped.box.id },
    shows: 'Packing slip',
    sheets: ['Correct tracking code', 'Mark lost'],
  },
  CheckIn: { params: { shipmentId: scene.returning.box.id }, shows: 'Check in 4 pieces' },
  StockItem: {
    params: { itemId: scene.worn.id },
    shows: 'on the shelf',
    sheets: ['Add a size', 'Retire style'],
  },
  ItemForm: { shows: 'Retail price' },
  Member: {
    params: { memberId: scene.member.id },
    shows: '4-item plan, one month',
    sheets: [/^Correct her email/, 'Issue a reset code', 'Cancel her plan'],
  },
  Announce: { shows: 'Send to members' },
  Team: { shows: 'Ops · Manager' },
  Colleague: {
    params: { staffId: scene.colleague.id },
    shows: 'New password',
    sheets: ['New password', 'Deactivate'],
  },
});

const stylist = (scene) => ({
  ...everyone(scene),
  Inbox: { shows: 'Try this.' },
  ClientChat: {
    params: { memberId: scene.member.id },
    shows: 'Not in her size',
    sheets: ['Attach pieces'],
  },
  Client: { params: { memberId: scene.member.id }, shows: 'Her closet', sheets: ['Add picks'] },
});

export const STOPS_OF_ROLE = { member, ops, stylist };
