import { idOf, serialNumber } from '../middleware/input.js';

export const commentIdOf = (request) => idOf(request, 'commentId', 'comment', serialNumber);
export const itemIdOf = (request) => idOf(request, 'itemId', 'piece');
export const lookIdOf = (request) => idOf(request, 'lookId', 'Look');
export const memberIdOf = (request) => idOf(request, 'memberId', 'member');
export const returnIdOf = (request) => idOf(request, 'returnId', 'return');
export const reviewIdOf = (request) => idOf(request, 'reviewId', 'review');
export const shipmentIdOf = (request) => idOf(request, 'shipmentId', 'shipment');
