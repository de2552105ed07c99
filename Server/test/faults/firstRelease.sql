-- Sample rows, as pg_dump wrote them from the first release (migrations 001 to 007). Never edit them.
INSERT INTO public.members (id, seq, auth_id, email, password_hash, display_name, search_text, role, avatar_url, height_cm, bust_cm, waist_cm, hip_cm, units, sizes, fit_pref, style_tags, never_send, shipping_address, notif_prefs, test_card, is_sample, created_at) OVERRIDING SYSTEM VALUE VALUES
	('5fcabb6d-1ce2-436e-991e-fba95543d034', 1, '80554858-d389-4946-ae4f-355a5cfd1c9c', 'ops-cf0843e6-30d4-4cd3-81ec-77131290f51a@example.com', '$2b$04$9au7ypl5Ml0mXX/W6ckFIOCqSRVN7dRtFLIv8cISjC61w5airnn82', 'Sample ops', 'sample ops ops-cf0843e6-30d4-4cd3-81ec-77131290f51a@example.com', 'ops', NULL, NULL, NULL, NULL, NULL, 'cm', NULL, NULL, '{}', '{}', NULL, '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', true, '2027-01-06 08:22:36.61+00'),
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', 2, '9f5c846d-7317-4702-8e17-c3db7bef75ad', 'ada@example.com', '$2b$04$GILR1h7KLjPL6Z9xyhgB.eA.CXJOCr4fOC5Ot3p7DYfyOPLQAf0ju', 'Sample Ada', 'sample ada ada@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Sample Member", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-01 12:00:00+00'),
	('bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', 3, '74e4d587-db12-423e-aa3c-9a0768e423ee', 'bea@example.com', '$2b$04$NDX/r4lxlMMyjCUHrhf93.KDo3Y.0Ya2AvU/wdX2QTxjvoDoLwmWO', 'Sample Bea', 'sample bea bea@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Sample Member", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-01 12:00:00+00');
INSERT INTO public.looks (id, seq, author_id, photo_urls, caption, tagged_item_ids, feedback_size, like_count, comment_count, status, created_at) OVERRIDING SYSTEM VALUE VALUES
	('48dc02b5-e105-4486-bd3a-c88e3dcd2174', 1, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', '{/api/media/c5c2c62e-c5c4-4944-99ba-648cfe1b31ef}', 'Out to dinner', '{e262d791-1915-45e1-954c-6d197b3df765}', '8', 0, 1, 'visible', '2026-03-16 12:00:00+00');
INSERT INTO public.charges (id, seq, member_id, kind, amount, lines, status, failure, effect, created_at) OVERRIDING SYSTEM VALUE VALUES
	('f6fada0f-80fc-4309-bf07-ced77c239c3e', 1, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-03-01T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-01T12:00:00.000Z", "currentPeriodStart": "2026-03-01T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-01 12:00:00+00'),
	('a0579adc-374a-47b7-8585-9d7a73a64f67', 2, 'bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-01T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-01T12:00:00.000Z", "currentPeriodStart": "2026-03-01T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-01 12:00:00+00'),
	('1a995174-1b23-40a7-bdf4-231da25dc27b', 3, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'purchase', 19900, '[{"label": "Sample Piece 1 by Sample House, size M", "amount": 19900}]', 'paid', NULL, '{}', '2026-03-01 12:00:00+00'),
	('8de9d5ea-b8bd-400d-8c0f-a4076db62b32', 4, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'proration', 2065, '[{"label": "7-item plan, 16 of 31 days", "amount": 6142}, {"label": "Credit for 4-item plan, 16 of 31 days", "amount": -4077}]', 'paid', NULL, '{"changes": {"planId": "seven", "pendingPlanId": null, "pendingStatus": null}}', '2026-03-16 12:00:00+00');
INSERT INTO public.items (id, seq, style_code, brand, name, category, colors, occasions, style_tags, retail_price, purchase_price, photo_urls, status, live_order, rating_sum, rating_count, is_sample, changed_xid) OVERRIDING SYSTEM VALUE VALUES
	('e262d791-1915-45e1-954c-6d197b3df765', 1, NULL, 'Sample House', 'Sample Piece 1', 'dress', '{navy}', '{work}', '{classic}', 40000, 19900, '{}', 'live', 1, 0, 0, false, '748'),
	('7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 2, NULL, 'Sample House', 'Sample Piece 2', 'dress', '{navy}', '{work}', '{classic}', 40000, 19900, '{}', 'live', 2, 0, 0, false, '749'),
	('0fe34b2d-7d28-4423-990e-d49e36d7c543', 3, NULL, 'Sample House', 'Sample Piece 3', 'dress', '{navy}', '{work}', '{classic}', 40000, 19900, '{}', 'live', 3, 0, 0, false, '750'),
	('d06981db-4ffd-4a05-bc70-653100978b0d', 4, NULL, 'Sample House', 'Sample Piece 4', 'dress', '{navy}', '{work}', '{classic}', 40000, 19900, '{}', 'live', 4, 0, 0, false, '751'),
	('a33c6712-575c-4850-8a75-ac385c36c9e3', 5, NULL, 'Sample House', 'Sample Piece 5', 'dress', '{navy}', '{work}', '{classic}', 40000, 19900, '{}', 'incoming', NULL, 4, 1, false, '753');
INSERT INTO public.item_sizes (item_id, size, stock, changed_xid) VALUES
	('a33c6712-575c-4850-8a75-ac385c36c9e3', 'M', 5, '752'),
	('e262d791-1915-45e1-954c-6d197b3df765', 'M', 4, '758'),
	('7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 'M', 5, '767'),
	('0fe34b2d-7d28-4423-990e-d49e36d7c543', 'M', 5, '767'),
	('d06981db-4ffd-4a05-bc70-653100978b0d', 'M', 3, '777');
INSERT INTO public.closet_entries (member_id, item_id, size, "position", added_at) VALUES
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', '0fe34b2d-7d28-4423-990e-d49e36d7c543', 'M', 0, '2026-03-16 12:00:00+00');
INSERT INTO public.comments (id, look_id, author_id, text, quick_answer, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '48dc02b5-e105-4486-bd3a-c88e3dcd2174', 'bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', 'Lovely', NULL, '2026-03-16 12:00:00+00');
INSERT INTO public.favorites (member_id, item_id, seq, created_at) OVERRIDING SYSTEM VALUE VALUES
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', '7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 1, '2026-03-16 12:00:00+00');
INSERT INTO public.idempotency_keys (member_id, key, fingerprint, committed, reply, created_at) VALUES
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'queued-offline', 'J8cBGKtWYKQU1nNc7DuEyItVC1IGx/T5daNpnC/gwnI=', '{"itemId":"0fe34b2d-7d28-4423-990e-d49e36d7c543","size":"M","available":true,"item":{"id":"0fe34b2d-7d28-4423-990e-d49e36d7c543","seq":3,"styleCode":null,"brand":"Sample House","name":"Sample Piece 3","category":"dress","colors":["navy"],"occasions":["work"],"styleTags":["classic"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":[],"status":"live","liveOrder":3,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":5}]},"position":0}', '{"status":200,"body":{"entry":{"memberId":"3f101e90-09d8-4ccc-80d2-d4808aec96ca","itemId":"0fe34b2d-7d28-4423-990e-d49e36d7c543","size":"M","available":true,"item":{"id":"0fe34b2d-7d28-4423-990e-d49e36d7c543","seq":3,"styleCode":null,"brand":"Sample House","name":"Sample Piece 3","category":"dress","colors":["navy"],"occasions":["work"],"styleTags":["classic"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":[],"status":"live","liveOrder":3,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":5}]},"position":0}}}', '2027-01-06 08:22:37.260106+00');
INSERT INTO public.local_gateway_payments (charge_id, amount, outcome) VALUES
	('f6fada0f-80fc-4309-bf07-ced77c239c3e', 7900, 'paid'),
	('a0579adc-374a-47b7-8585-9d7a73a64f67', 14900, 'paid'),
	('1a995174-1b23-40a7-bdf4-231da25dc27b', 19900, 'paid'),
	('8de9d5ea-b8bd-400d-8c0f-a4076db62b32', 2065, 'paid');
INSERT INTO public.media (id, purpose, owner_id, look_id, source_hash, jpeg, created_at) VALUES
	('c5c2c62e-c5c4-4944-99ba-648cfe1b31ef', 'look', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', '48dc02b5-e105-4486-bd3a-c88e3dcd2174', NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000508ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0087405002dfffd9', '2027-01-06 08:22:37.344797+00');
INSERT INTO public.notifications (id, member_id, kind, title, body, data, once_key, read_at, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "e0e242e2-0924-43e3-8475-03e7f28102b6"}', NULL, NULL, '2026-03-01 12:00:00+00'),
	(2, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK1', '{"shipmentId": "e0e242e2-0924-43e3-8475-03e7f28102b6"}', NULL, NULL, '2026-03-01 12:00:00+00'),
	(3, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "e0e242e2-0924-43e3-8475-03e7f28102b6"}', NULL, NULL, '2026-03-01 12:00:00+00'),
	(4, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'shipment_status', 'We received your return', 'Thank you. Cleaning and minor wear are on us.', '{"shipmentId": "e0e242e2-0924-43e3-8475-03e7f28102b6"}', NULL, NULL, '2026-03-01 12:00:00+00'),
	(5, 'bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', 'fit_feedback', 'Someone in your size wants a second opinion', 'Sample Ada (size 8) is asking how this fits.', '{"lookId": "48dc02b5-e105-4486-bd3a-c88e3dcd2174"}', NULL, NULL, '2026-03-16 12:00:00+00'),
	(6, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'look_comment', 'Sample Bea commented on your Look', 'Lovely', '{"lookId": "48dc02b5-e105-4486-bd3a-c88e3dcd2174", "commentId": "1"}', NULL, NULL, '2026-03-16 12:00:00+00');
INSERT INTO public.preview_ratings (member_id, item_id, seq, stars, would_rent) OVERRIDING SYSTEM VALUE VALUES
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'a33c6712-575c-4850-8a75-ac385c36c9e3', 1, 4, true);
INSERT INTO public.shipments (id, seq, member_id, status, address, tracking_code, period_start, created_at, shipped_at, delivered_at) OVERRIDING SYSTEM VALUE VALUES
	('e0e242e2-0924-43e3-8475-03e7f28102b6', 1, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'cleaned', '{"city": "Portland", "name": "Sample Member", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK1', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00'),
	('c116c5dd-9fbf-4c93-a099-d62cb1ea2c43', 2, 'bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', 'queued', '{"city": "Portland", "name": "Sample Member", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', NULL, '2026-03-01 12:00:00+00', '2026-03-16 12:00:00+00', NULL, NULL);
INSERT INTO public.shipment_items (shipment_id, item_id, size, "position", state) VALUES
	('e0e242e2-0924-43e3-8475-03e7f28102b6', 'd06981db-4ffd-4a05-bc70-653100978b0d', 'M', 4, 'out'),
	('e0e242e2-0924-43e3-8475-03e7f28102b6', 'e262d791-1915-45e1-954c-6d197b3df765', 'M', 1, 'purchased'),
	('e0e242e2-0924-43e3-8475-03e7f28102b6', '7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 'M', 2, 'returned'),
	('e0e242e2-0924-43e3-8475-03e7f28102b6', '0fe34b2d-7d28-4423-990e-d49e36d7c543', 'M', 3, 'returned'),
	('c116c5dd-9fbf-4c93-a099-d62cb1ea2c43', 'd06981db-4ffd-4a05-bc70-653100978b0d', 'M', 1, 'out');
INSERT INTO public.purchases (id, member_id, shipment_id, item_id, charge_id, price, status, created_at) VALUES
	('98344bd8-fffb-4166-b427-7dd0187c7d68', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'e262d791-1915-45e1-954c-6d197b3df765', '1a995174-1b23-40a7-bdf4-231da25dc27b', 19900, 'paid', '2026-03-01 12:00:00+00');
INSERT INTO public.returns (id, seq, shipment_id, status, created_at, received_at) OVERRIDING SYSTEM VALUE VALUES
	('00c2cc80-0689-48aa-93eb-b51f7fbdeb1c', 1, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'cleaned', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00');
INSERT INTO public.return_items (return_id, item_id, condition, retired) VALUES
	('00c2cc80-0689-48aa-93eb-b51f7fbdeb1c', '7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 'good', false),
	('00c2cc80-0689-48aa-93eb-b51f7fbdeb1c', '0fe34b2d-7d28-4423-990e-d49e36d7c543', 'good', false);
INSERT INTO public.search_entries (member_id, identity, seq, query, filters, created_at) OVERRIDING SYSTEM VALUE VALUES
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'X05BzGzODX1WmqYsJl/BXGHHNXE=', 1, 'piece', '{}', '2026-03-16 12:00:00+00');
INSERT INTO public.sessions (id, token_hash, member_id, push_token, expires_at) VALUES
	('15df74a6-04cb-45e4-bfe1-70a0a0b5c9e0', '\x8a06574ac0d7cc67ca7a0c0a433b72357c5dd6c66cd4d5ce05adae536108623c', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', NULL, '2999-01-01 00:00:00+00');
INSERT INTO public.shipment_events (id, shipment_id, step, item_id, actor_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'queued', NULL, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', '2026-03-01 12:00:00+00'),
	(2, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'packing', NULL, '5fcabb6d-1ce2-436e-991e-fba95543d034', '2026-03-01 12:00:00+00'),
	(3, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'shipped', NULL, '5fcabb6d-1ce2-436e-991e-fba95543d034', '2026-03-01 12:00:00+00'),
	(4, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'delivered', NULL, '5fcabb6d-1ce2-436e-991e-fba95543d034', '2026-03-01 12:00:00+00'),
	(5, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'purchased', 'e262d791-1915-45e1-954c-6d197b3df765', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', '2026-03-01 12:00:00+00'),
	(6, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'return_started', NULL, '3f101e90-09d8-4ccc-80d2-d4808aec96ca', '2026-03-01 12:00:00+00'),
	(7, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'return_received', NULL, '5fcabb6d-1ce2-436e-991e-fba95543d034', '2026-03-01 12:00:00+00'),
	(8, 'e0e242e2-0924-43e3-8475-03e7f28102b6', 'cleaned', NULL, '5fcabb6d-1ce2-436e-991e-fba95543d034', '2026-03-01 12:00:00+00'),
	(9, 'c116c5dd-9fbf-4c93-a099-d62cb1ea2c43', 'queued', NULL, 'bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', '2026-03-16 12:00:00+00');
INSERT INTO public.stock_ledger (id, item_id, size, change, stock_after, reason, actor_id, shipment_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'e262d791-1915-45e1-954c-6d197b3df765', 'M', 5, 5, 'count', '5fcabb6d-1ce2-436e-991e-fba95543d034', NULL, '2026-03-01 12:00:00+00'),
	(2, '7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 'M', 5, 5, 'count', '5fcabb6d-1ce2-436e-991e-fba95543d034', NULL, '2026-03-01 12:00:00+00'),
	(3, '0fe34b2d-7d28-4423-990e-d49e36d7c543', 'M', 5, 5, 'count', '5fcabb6d-1ce2-436e-991e-fba95543d034', NULL, '2026-03-01 12:00:00+00'),
	(4, 'd06981db-4ffd-4a05-bc70-653100978b0d', 'M', 5, 5, 'count', '5fcabb6d-1ce2-436e-991e-fba95543d034', NULL, '2026-03-01 12:00:00+00'),
	(5, 'a33c6712-575c-4850-8a75-ac385c36c9e3', 'M', 5, 5, 'count', '5fcabb6d-1ce2-436e-991e-fba95543d034', NULL, '2026-03-01 12:00:00+00'),
	(6, 'e262d791-1915-45e1-954c-6d197b3df765', 'M', -1, 4, 'shipped', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'e0e242e2-0924-43e3-8475-03e7f28102b6', '2026-03-01 12:00:00+00'),
	(7, '7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 'M', -1, 4, 'shipped', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'e0e242e2-0924-43e3-8475-03e7f28102b6', '2026-03-01 12:00:00+00'),
	(8, '0fe34b2d-7d28-4423-990e-d49e36d7c543', 'M', -1, 4, 'shipped', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'e0e242e2-0924-43e3-8475-03e7f28102b6', '2026-03-01 12:00:00+00'),
	(9, 'd06981db-4ffd-4a05-bc70-653100978b0d', 'M', -1, 4, 'shipped', '3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'e0e242e2-0924-43e3-8475-03e7f28102b6', '2026-03-01 12:00:00+00'),
	(10, '7ef7a313-6364-42a0-ae97-cdd62aa1fc44', 'M', 1, 5, 'cleaned', '5fcabb6d-1ce2-436e-991e-fba95543d034', 'e0e242e2-0924-43e3-8475-03e7f28102b6', '2026-03-01 12:00:00+00'),
	(11, '0fe34b2d-7d28-4423-990e-d49e36d7c543', 'M', 1, 5, 'cleaned', '5fcabb6d-1ce2-436e-991e-fba95543d034', 'e0e242e2-0924-43e3-8475-03e7f28102b6', '2026-03-01 12:00:00+00'),
	(12, 'd06981db-4ffd-4a05-bc70-653100978b0d', 'M', -1, 3, 'shipped', 'bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', 'c116c5dd-9fbf-4c93-a099-d62cb1ea2c43', '2026-03-16 12:00:00+00');
INSERT INTO public.subscriptions (member_id, external_id, plan_id, status, anchor_at, current_period_start, current_period_end, swaps_used_this_period, extra_shipments, pending_plan_id, pending_status, past_due_since, next_retry_at) VALUES
	('3f101e90-09d8-4ccc-80d2-d4808aec96ca', 'c8a42189-a841-4d6d-96e5-4c3f22450507', 'seven', 'active', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', '2026-04-01 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL),
	('bdbbdf5e-ebaa-454b-8c62-9e5887bc465c', '416967ea-6a27-43e3-8ffc-92f024794852', 'unlimited', 'active', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', '2026-04-01 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL);
SELECT pg_catalog.setval('public.blocks_seq_seq', 1, false);
SELECT pg_catalog.setval('public.broadcasts_id_seq', 1, true);
SELECT pg_catalog.setval('public.charges_seq_seq', 4, true);
SELECT pg_catalog.setval('public.chat_messages_id_seq', 1, false);
SELECT pg_catalog.setval('public.comments_id_seq', 1, true);
SELECT pg_catalog.setval('public.favorites_seq_seq', 1, true);
SELECT pg_catalog.setval('public.item_live_order', 4, true);
SELECT pg_catalog.setval('public.items_seq_seq', 5, true);
SELECT pg_catalog.setval('public.looks_seq_seq', 1, true);
SELECT pg_catalog.setval('public.members_seq_seq', 3, true);
SELECT pg_catalog.setval('public.notifications_id_seq', 6, true);
SELECT pg_catalog.setval('public.preview_ratings_seq_seq', 1, true);
SELECT pg_catalog.setval('public.returns_seq_seq', 1, true);
SELECT pg_catalog.setval('public.reviews_seq_seq', 1, false);
SELECT pg_catalog.setval('public.search_entries_seq_seq', 1, true);
SELECT pg_catalog.setval('public.shipment_events_id_seq', 9, true);
SELECT pg_catalog.setval('public.shipments_seq_seq', 2, true);
SELECT pg_catalog.setval('public.stock_ledger_id_seq', 12, true);
