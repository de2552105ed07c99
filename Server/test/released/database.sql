-- Sample rows, as release 0.1.0 wrote them. Never edit them: see README.md.

INSERT INTO public.members (id, seq, auth_id, email, password_hash, display_name, search_text, role, avatar_url, height_cm, bust_cm, waist_cm, hip_cm, units, sizes, fit_pref, style_tags, never_send, shipping_address, notif_prefs, test_card, is_sample, created_at, closet_version) OVERRIDING SYSTEM VALUE VALUES
	('95fa4eba-f871-4c60-a4b3-ed922f93f687', 1, '6ca866cd-980e-4366-87ae-f6f6e8173df1', 'olive@example.com', '$2b$04$OdHpT2m7hhNVNAHLWM.zUOS4XNrXfAimxqmoDgZdOw9kBi89RX7d2', 'Olive', 'olive olive@example.com', 'ops', NULL, NULL, NULL, NULL, NULL, 'cm', NULL, NULL, '{}', '{}', NULL, '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-01-05 12:00:00+00', 0),
	('f07b4baa-c622-4b3a-86d7-99e3607a7dc7', 2, '20792f95-96e5-43e4-9a45-0d6eeff531e1', 'sasha@example.com', '$2b$04$VtaSx4lpFvIahAvArVgOv.trPiaYGaIqo1RAcYf6XCeV3bd/IKiGW', 'Sasha', 'sasha sasha@example.com', 'stylist', NULL, NULL, NULL, NULL, NULL, 'cm', NULL, NULL, '{}', '{}', NULL, '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-01-05 12:00:00+00', 0),
	('63e4f380-056b-49d6-b311-5fd0211bf9b0', 3, 'e51eb800-ad5f-44c1-aa1f-3f274442a862', 'lea@example.com', '$2b$04$b2WXSdmYSCrv5uUPuKVrv.mdz95/AlWelEYU95h4LPvLi6sSKiMHm', 'Lea', 'lea lea@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Lea Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-01-20 12:00:00+00', 2),
	('f13e42e6-e75d-4d40-b62c-89b57611fb97', 4, 'b317135c-9bb0-4038-8707-1faee4227d23', 'kim@example.com', '$2b$04$yMo0wf.daaX3.C84zUaL.uYunAveF/DuXGUTErZ.Uq.q6txoE3v42', 'Kim', 'kim kim@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Kim Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-01-20 12:00:00+00', 0),
	('88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 10, '79520763-ed05-4810-9723-2700fc7e02f4', 'iris@example.com', '$2b$04$Apkdn3LCEIXHp37.EQhMzOSoLgt/M/Hd/wHX6QTGPHe90ZKIy2SJu', 'Iris', 'iris iris@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Iris Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-02-14 12:00:00+00', 6),
	('4671ff85-2797-46d5-9651-27608334ec82', 7, '8a109de4-21fe-4ee4-a1cd-3208c59a4826', 'bbefcb74-b336-49b1-8c29-d8c60c72e936', '', 'Deleted member', '', 'deleted', NULL, NULL, NULL, NULL, NULL, 'cm', NULL, NULL, '{}', '{}', NULL, '{}', 'approves', false, '2026-02-05 12:00:00+00', 0),
	('afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 8, 'e5ed75ca-e754-4925-9eaf-30a8b5cc4ac8', 'jo@example.com', '$2b$04$EVECt237qrOy60ePazT87OYwajXOBaULQdzKLwpMcc/OtzYiSghDO', 'Jo', 'jo jo@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Jo Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'declines', false, '2026-02-14 12:00:00+00', 2),
	('135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 14, 'bb5e6c40-b969-4d0d-8aa1-d1f41eb00aa0', 'eve@example.com', '$2b$04$eSjfruFNep.CJzFPHrLmQO.pdjFFuDFtWsJDhfYO4pKrxawOpFYrG', 'Eve', 'eve eve@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Eve Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 3),
	('fcefe663-8ef7-44a9-9330-850a830c066a', 9, '7ed0d7c4-bccc-4f68-9f8a-6ba3c500900e', 'hana@example.com', '$2b$04$RIq1uBzUH6/D5msrI9Z/SOsaVRMO2BUuz2lqPGFF4sQTCS3kGhnqC', 'Hana', 'hana hana@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Hana Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-02-14 12:00:00+00', 5),
	('8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 15, '9de03e0d-833c-4d5b-b65f-18eab568d559', 'fay@example.com', '$2b$04$msf5Upa1S2y2GB67Pgdld.7qfxGoS6sHPiGayBkMlKO1WkfzW3Xw6', 'Fay', 'fay fay@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Fay Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 2),
	('68853b33-fae0-4d5b-8d98-b731b232b00c', 16, '73e1e518-f75d-453d-a074-b49a88797083', 'gia@example.com', '$2b$04$1eoqcxC6rYec7Xw5cT02v.h3sUKpLk4SJm2v4FJCMjkZNvRMIlmP2', 'Gia', 'gia gia@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Gia Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 4),
	('aea6b926-91c9-4d07-950c-403fd647883c', 11, '32fada8b-c8e2-4877-93b4-9a548e37a0c8', 'bea@example.com', '$2b$04$4NhLs2qCPTDHQcaD21l6au3.r3Sdh/jDdBJujZHVrSayis/xazPJu', 'Bea', 'bea bea@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Bea Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 5),
	('931ca0af-1a74-4b8d-9248-302fdb716866', 13, '8bc85a6f-9072-43b1-918f-28118a39cf33', 'dina@example.com', '$2b$04$jD5rbFGRUIKg0vLxzo58yOCDST8rP3gIRJEDsDIyoZczQa2SJnBwO', 'Dina', 'dina dina@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Dina Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 2),
	('69133fe5-850e-42c3-a4a0-0f3eb218d369', 12, 'fc00bb9a-a516-4bf5-a555-b0a2c3c97391', 'cara@example.com', '$2b$04$5MTRygNhcZO7hXzA3aO0r.K.yvt5gB8ba.UkY2RloPIU6IHfBNERW', 'Cara', 'cara cara@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Cara Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 2),
	('748a6cf4-af07-4e80-ae0b-9d3a76203039', 18, 'b47753a3-4716-4743-9f08-ad1298043111', 'noor@example.com', '$2b$04$Y8Srt3Uo96.b5Nd9sW5WBuCgqmxTRZ5S1KoCtXhjfFC5tIiOAm6GO', 'Noor', 'noor noor@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Noor Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 0),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', 17, '275a7a7f-ae07-4793-84ff-11071d3ffb2c', 'pia@example.com', '$2b$04$9PhJCfdF3qn81A/NhilMoe7.HoL67MzPwabla64fiLzywbwpMTm0q', 'Pia', 'pia pia@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Pia Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-05 12:00:00+00', 6),
	('5ccbb535-c1a0-490d-b4c0-f293e03e77e2', 19, '65eb7b6c-ab89-442a-a3b4-b3aef6b269a1', 'mia@example.com', '$2b$04$j2hv3YgkK9PX1KjoFdELjey8MeYbDyXWRQU0Zc0DuNj9ZMYPvsDNC', 'Mia', 'mia mia@example.com', 'member', NULL, 168, NULL, NULL, NULL, 'cm', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{}', '{"city": "Portland", "name": "Mia Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": false, "stylist": true, "shipments": true}', 'approves', false, '2026-03-16 12:00:00+00', 0),
	('2a2d418b-6914-4153-a918-82e217c78260', 6, '5f598f3c-00a8-4680-8776-ccbbdfc94bff', 'ada@example.com', '$2b$04$0.X02vce5PaIlB6CJe7ZvO4ROudO9Fh1J2urzD0vVzEvzj6XR0sJK', 'Ada', 'ada ada@example.com', 'member', '/api/media/90b255e2-c70b-45eb-bab6-b03412a0e9e7', 168, 91, 72, 99, 'in', '{"top": "M", "dress": "8", "bottom": "8"}', 'fitted', '{classic,minimal}', '{orange}', '{"city": "Portland", "name": "Ada Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', '{"feed": true, "promos": true, "stylist": true, "shipments": true}', 'approves', false, '2026-02-05 12:00:00+00', 12);

INSERT INTO public.blocks (blocker_id, blocked_id, seq) OVERRIDING SYSTEM VALUE VALUES
	('931ca0af-1a74-4b8d-9248-302fdb716866', '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 1);

INSERT INTO public.looks (id, seq, author_id, photo_urls, caption, tagged_item_ids, feedback_size, like_count, comment_count, status, created_at, recent_activity) OVERRIDING SYSTEM VALUE VALUES
	('2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', 1, '2a2d418b-6914-4153-a918-82e217c78260', '{/api/media/7e2c6f28-da97-44dd-a02f-513c1842b651,/api/media/6cae9497-fc85-4d41-ba2b-1e4cbae350cd}', 'Out to dinner', '{75c90004-c5b6-4c29-b446-b147354a2230}', '8', 2, 2, 'visible', '2026-03-10 12:00:00+00', 4),
	('c72d9fc0-c9fc-4c28-89e7-5f7d4eb60cc5', 2, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', '{/api/media/e291894b-3353-436c-a6dd-cbc1beca1d6a}', 'Reported three times', '{}', NULL, 0, 0, 'reported', '2026-03-11 12:00:00+00', 0),
	('6155af1b-1300-4e7c-9c44-df15f165f41c', 3, '68853b33-fae0-4d5b-8d98-b731b232b00c', '{/api/media/09c89f31-011e-43a7-a870-6cfe8eb4991f}', 'Removed by ops', '{}', NULL, 0, 0, 'removed', '2026-03-11 12:00:00+00', 0);

INSERT INTO public.broadcasts (id, notice, look_id, last_member_seq) OVERRIDING SYSTEM VALUE VALUES
	(2, '{"body": "Boxes ship again on Monday.", "kind": "service", "title": "Closed on Friday"}', NULL, 0);

INSERT INTO public.charges (id, seq, member_id, kind, amount, lines, status, failure, effect, created_at) OVERRIDING SYSTEM VALUE VALUES
	('af96aa36-ce93-4ab3-bb44-ef6d8eee2c46', 1, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-01-20T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-02-20T12:00:00.000Z", "currentPeriodStart": "2026-01-20T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-01-20 12:00:00+00'),
	('e04e906a-99d5-4269-88ac-bd9316c76b0e', 2, 'f13e42e6-e75d-4d40-b62c-89b57611fb97', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-01-20T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-02-20T12:00:00.000Z", "currentPeriodStart": "2026-01-20T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-01-20 12:00:00+00'),
	('652ed5fe-14ff-4945-982e-0573a26f3b6a', 4, '2a2d418b-6914-4153-a918-82e217c78260', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-02-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-03-05T12:00:00.000Z", "currentPeriodStart": "2026-02-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-02-05 12:00:00+00'),
	('e7ff2370-9e96-42aa-9031-14d9f889cbec', 3, '4671ff85-2797-46d5-9651-27608334ec82', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-01-20T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-02-20T12:00:00.000Z", "currentPeriodStart": "2026-01-20T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-01-20 12:00:00+00'),
	('25f87747-b517-4d2e-87f1-4be3933f4b26', 5, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-02-14T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-03-14T12:00:00.000Z", "currentPeriodStart": "2026-02-14T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-02-14 12:00:00+00'),
	('26be831a-ecb0-4e22-b869-fa0c470da9c2', 6, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-02-14T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-03-14T12:00:00.000Z", "currentPeriodStart": "2026-02-14T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-02-14 12:00:00+00'),
	('25735cec-fd9d-4aad-9aa4-5faf0d45828d', 7, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-02-14T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-03-14T12:00:00.000Z", "currentPeriodStart": "2026-02-14T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-02-14 12:00:00+00'),
	('5abc9655-5c49-45ac-9e29-acd1c599056d', 8, '2a2d418b-6914-4153-a918-82e217c78260', 'purchase', 19900, '[{"label": "Wrap Dress by Maison Éloise, size M", "amount": 19900}]', 'paid', NULL, '{}', '2026-02-14 12:00:00+00'),
	('e439612e-961a-4eb9-9103-41fec600232d', 9, '2a2d418b-6914-4153-a918-82e217c78260', 'renewal', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-02-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}, "onFailure": {"planId": "four", "status": "past_due", "nextRetryAt": "2026-03-06T12:00:00.000Z", "pastDueSince": "2026-03-05T12:00:00.000Z", "pendingPlanId": null, "pendingStatus": null}}', '2026-03-05 12:00:00+00'),
	('54fa7895-61cc-4235-b469-6a334a6233d9', 10, 'aea6b926-91c9-4d07-950c-403fd647883c', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('3fa57996-840d-4f23-a75e-b97403513fb9', 11, '69133fe5-850e-42c3-a4a0-0f3eb218d369', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('195238d8-bd8b-4df4-bad3-97ff8987dd7d', 12, '931ca0af-1a74-4b8d-9248-302fdb716866', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('a4655d01-4cd0-40ab-b69e-6776211b6e64', 13, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('c845d48c-0d9a-43ff-af83-0da2a5bd2719', 14, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('debaf003-922e-42d8-a2e1-833d83fd1ce1', 15, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'subscription', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'paid', NULL, '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('fcdb8240-c978-41a0-a080-9680a06ec4a1', 16, 'eb612bc8-10ea-4b9e-8888-accb5c7b5638', 'subscription', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-03-05T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-05T12:00:00.000Z", "currentPeriodStart": "2026-03-05T12:00:00.000Z", "swapsUsedThisPeriod": 0}}', '2026-03-05 12:00:00+00'),
	('5368e6c4-09a3-4ec4-b51b-c410a4586b84', 17, '2a2d418b-6914-4153-a918-82e217c78260', 'proration', 3355, '[{"label": "7-item plan, 26 of 31 days", "amount": 9981}, {"label": "Credit for 4-item plan, 26 of 31 days", "amount": -6626}]', 'paid', NULL, '{"changes": {"planId": "seven", "pendingPlanId": null, "pendingStatus": null}}', '2026-03-10 12:00:00+00'),
	('d0fcf92d-40ad-4297-87bb-68ea745ce1e7', 18, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'renewal', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'failed', 'declined', '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-02-14T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-14T12:00:00.000Z", "currentPeriodStart": "2026-03-14T12:00:00.000Z", "swapsUsedThisPeriod": 0}, "onFailure": {"planId": "unlimited", "status": "past_due", "nextRetryAt": "2026-03-15T12:00:00.000Z", "pastDueSince": "2026-03-14T12:00:00.000Z", "pendingPlanId": null, "pendingStatus": null}}', '2026-03-14 12:00:00+00'),
	('5ae35ae6-57e5-4583-9e93-e39d0d56d0ae', 19, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'renewal', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-02-14T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-14T12:00:00.000Z", "currentPeriodStart": "2026-03-14T12:00:00.000Z", "swapsUsedThisPeriod": 0}, "onFailure": {"planId": "four", "status": "past_due", "nextRetryAt": "2026-03-15T12:00:00.000Z", "pastDueSince": "2026-03-14T12:00:00.000Z", "pendingPlanId": null, "pendingStatus": null}}', '2026-03-14 12:00:00+00'),
	('8933a2f8-4872-4f4a-8626-fa5a6de33b3c', 20, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'renewal', 7900, '[{"label": "4-item plan, one month", "amount": 7900}]', 'paid', NULL, '{"changes": {"planId": "four", "status": "active", "anchorAt": "2026-02-14T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-14T12:00:00.000Z", "currentPeriodStart": "2026-03-14T12:00:00.000Z", "swapsUsedThisPeriod": 0}, "onFailure": {"planId": "four", "status": "past_due", "nextRetryAt": "2026-03-15T12:00:00.000Z", "pastDueSince": "2026-03-14T12:00:00.000Z", "pendingPlanId": null, "pendingStatus": null}}', '2026-03-14 12:00:00+00'),
	('1369dcc8-73d7-48d4-b69a-ee51674d1590', 21, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'renewal', 14900, '[{"label": "Unlimited plan, one month", "amount": 14900}]', 'failed', 'declined', '{"changes": {"planId": "unlimited", "status": "active", "anchorAt": "2026-03-15T12:00:00.000Z", "nextRetryAt": null, "pastDueSince": null, "pendingPlanId": null, "pendingStatus": null, "extraShipments": 0, "currentPeriodEnd": "2026-04-15T12:00:00.000Z", "currentPeriodStart": "2026-03-15T12:00:00.000Z", "swapsUsedThisPeriod": 0}, "onFailure": {"status": "past_due", "nextRetryAt": "2026-03-17T12:00:00.000Z", "pastDueSince": "2026-03-14T12:00:00.000Z"}}', '2026-03-15 12:00:00+00'),
	('7f9bdefc-7ffb-49b6-9382-04a8d49ab871', 22, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'purchase', 19900, '[{"label": "Velvet Jumpsuit by Maison Éloise, size M", "amount": 19900}]', 'failed', 'declined', '{}', '2026-03-16 12:00:00+00'),
	('130565ff-c265-46d0-a76f-0345c7f7f684', 23, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'purchase', 19900, '[{"label": "Linen Pants by Maison Éloise, size M", "amount": 19900}]', 'pending', NULL, '{}', '2026-03-16 12:00:00+00');

INSERT INTO public.chat_messages (id, thread_id, sender_id, text, suggested_item_ids, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '2a2d418b-6914-4153-a918-82e217c78260', '2a2d418b-6914-4153-a918-82e217c78260', 'What suits a spring wedding?', '{}', '2026-03-11 12:00:00+00'),
	(2, '2a2d418b-6914-4153-a918-82e217c78260', 'f07b4baa-c622-4b3a-86d7-99e3607a7dc7', 'Try this one.', '{c124c747-6ef2-493a-b9a5-9a614eb4c993}', '2026-03-11 12:00:00+00'),
	(3, 'aea6b926-91c9-4d07-950c-403fd647883c', 'aea6b926-91c9-4d07-950c-403fd647883c', 'Does the coat run large?', '{}', '2026-03-11 12:00:00+00');

INSERT INTO public.chat_threads (member_id, last_message_id, unanswered_id) VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', 2, NULL),
	('aea6b926-91c9-4d07-950c-403fd647883c', 3, 3);

INSERT INTO public.items (id, seq, style_code, brand, name, category, colors, occasions, style_tags, retail_price, purchase_price, photo_urls, status, live_order, rating_sum, rating_count, is_sample, changed_xid) OVERRIDING SYSTEM VALUE VALUES
	('c124c747-6ef2-493a-b9a5-9a614eb4c993', 2, 'ME-8', 'Maison Éloise', 'Velvet Jumpsuit', 'jumpsuit', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 9, 0, 0, false, '1428'),
	('be1f0063-c62c-4bf8-9a15-486757b3fba9', 3, 'ME-7', 'Maison Éloise', 'Cable Sweater', 'knitwear', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 10, 0, 0, false, '1428'),
	('b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 4, 'ME-6', 'Maison Éloise', 'Linen Pants', 'pants', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 11, 0, 0, false, '1428'),
	('af5f3b20-0398-4f99-8f48-a3eddaf7de60', 5, 'ME-5', 'Maison Éloise', 'Pleated Skirt', 'skirt', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 12, 0, 0, false, '1428'),
	('8a517def-0608-49ab-8477-928ee094e336', 6, 'ME-4', 'Maison Éloise', 'Wool Coat', 'outerwear', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 13, 0, 0, false, '1428'),
	('8645233e-32af-48ef-a437-ed768f632f5c', 7, 'ME-3', 'Maison Éloise', 'Silk Blouse', 'top', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 14, 0, 0, false, '1428'),
	('75c90004-c5b6-4c29-b446-b147354a2230', 9, 'ME-1', 'Maison Éloise', 'Wrap Dress', 'dress', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{/api/media/ab3ddfae-482d-4272-aa11-0dbf31ce62f7}', 'live', 16, 0, 0, false, '1428'),
	('6e1064ac-97e0-47d1-925b-f0771d28e7cc', 10, NULL, 'Atelier Nord', 'Poplin Shirt', 'top', '{cream}', '{work}', '{minimal}', 20000, 9900, '{/api/media/d17d1c06-25dc-4d98-b81a-b96f2f99a245}', 'live', 17, 0, 0, false, '1430'),
	('770960a5-03aa-4813-8045-62452a3235cb', 11, NULL, 'Atelier Nord', 'Cotton Tee', 'top', '{cream}', '{work}', '{minimal}', 20000, 9900, '{}', 'retired', 18, 0, 0, false, '1432'),
	('d3caa002-d40c-4300-89ad-92e2e4aa8a22', 1, 'ME-9', 'Maison Éloise', 'Spring Dress', 'dress', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'incoming', NULL, 5, 1, false, '1601'),
	('7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 8, 'ME-2', 'Maison Éloise', 'Slip Dress', 'dress', '{navy,cream}', '{work}', '{classic,minimal}', 40000, 19900, '{}', 'live', 15, 4, 1, false, '1603');

INSERT INTO public.item_sizes (item_id, size, stock, changed_xid) VALUES
	('d3caa002-d40c-4300-89ad-92e2e4aa8a22', 'M', 0, '1428'),
	('75c90004-c5b6-4c29-b446-b147354a2230', 'L', 0, '1428'),
	('770960a5-03aa-4813-8045-62452a3235cb', 'M', 2, '1431'),
	('b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', 7, '1561'),
	('be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', 8, '1566'),
	('c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', 7, '1573'),
	('af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', 7, '1573'),
	('6e1064ac-97e0-47d1-925b-f0771d28e7cc', 'M', 3, '1666'),
	('75c90004-c5b6-4c29-b446-b147354a2230', 'M', 6, '1671'),
	('7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 6, '1671'),
	('8645233e-32af-48ef-a437-ed768f632f5c', 'M', 6, '1671'),
	('8a517def-0608-49ab-8477-928ee094e336', 'M', 5, '1671');

INSERT INTO public.closet_entries (member_id, item_id, size, "position", added_at) VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 0, '2026-03-10 12:00:00+00'),
	('2a2d418b-6914-4153-a918-82e217c78260', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 1, '2026-03-10 12:00:00+00'),
	('2a2d418b-6914-4153-a918-82e217c78260', '8a517def-0608-49ab-8477-928ee094e336', 'M', 2, '2026-03-10 12:00:00+00'),
	('2a2d418b-6914-4153-a918-82e217c78260', 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', 3, '2026-03-10 12:00:00+00'),
	('2a2d418b-6914-4153-a918-82e217c78260', 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', 4, '2026-03-10 12:00:00+00'),
	('2a2d418b-6914-4153-a918-82e217c78260', 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', 5, '2026-03-10 12:00:00+00'),
	('2a2d418b-6914-4153-a918-82e217c78260', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', 6, '2026-03-10 12:00:00+00'),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 0, '2026-03-10 12:00:00+00'),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 1, '2026-03-10 12:00:00+00'),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 2, '2026-03-10 12:00:00+00'),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', '8a517def-0608-49ab-8477-928ee094e336', 'M', 3, '2026-03-10 12:00:00+00'),
	('88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 0, '2026-03-15 12:00:00+00'),
	('88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 1, '2026-03-15 12:00:00+00'),
	('88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 2, '2026-03-15 12:00:00+00'),
	('88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '8a517def-0608-49ab-8477-928ee094e336', 'M', 3, '2026-03-15 12:00:00+00');

INSERT INTO public.comments (id, look_id, author_id, text, quick_answer, created_at, is_recent) OVERRIDING SYSTEM VALUE VALUES
	(1, '2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', 'aea6b926-91c9-4d07-950c-403fd647883c', 'Looks great', 'looks_great', '2026-03-11 12:00:00+00', true),
	(2, '2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'Très chic ✨', NULL, '2026-03-11 12:00:00+00', true);

INSERT INTO public.favorites (member_id, item_id, seq, created_at) OVERRIDING SYSTEM VALUE VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', '6e1064ac-97e0-47d1-925b-f0771d28e7cc', 1, '2026-03-10 12:00:00+00'),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', '6e1064ac-97e0-47d1-925b-f0771d28e7cc', 2, '2026-03-10 12:00:00+00');

INSERT INTO public.idempotency_keys (member_id, key, fingerprint, committed, reply, created_at) VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', 'ada-buys', 'LIGPymzr21Ap71U5t5WFBNv7xXe2f7ArAwjqjy1kzIw=', '{"chargeId":"5abc9655-5c49-45ac-9e29-acd1c599056d","purchaseId":"bab672b7-18ad-472c-9d4f-ce16089fceef"}', '{"status":201,"body":{"purchase":{"id":"bab672b7-18ad-472c-9d4f-ce16089fceef","memberId":"2a2d418b-6914-4153-a918-82e217c78260","itemId":"75c90004-c5b6-4c29-b446-b147354a2230","shipmentId":"18d0fc80-901e-487c-8a6a-a605513c0a65","price":19900,"status":"paid","createdAt":"2026-02-14T12:00:00.000Z","externalRef":"5abc9655-5c49-45ac-9e29-acd1c599056d","lines":[{"label":"Wrap Dress by Maison Éloise, size M","amount":19900}],"item":{"id":"75c90004-c5b6-4c29-b446-b147354a2230","seq":9,"styleCode":"ME-1","brand":"Maison Éloise","name":"Wrap Dress","category":"dress","colors":["navy","cream"],"occasions":["work"],"styleTags":["classic","minimal"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":["/api/media/ab3ddfae-482d-4272-aa11-0dbf31ce62f7"],"status":"live","liveOrder":16,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":8},{"size":"L","stock":0}]}}}}', '2027-01-06 12:28:52.150809+00'),
	('aea6b926-91c9-4d07-950c-403fd647883c', 'bea-comments', 'tyL/KLdPvSriiM0zDy41VX1uiYLeGCzalYzIqXqRFfs=', '{"id":"1","lookId":"2f43d79d-eba5-4078-97cb-9cb5b7ee16ce","authorId":"aea6b926-91c9-4d07-950c-403fd647883c","text":"Looks great","quickAnswer":"looks_great","createdAt":"2026-03-11T12:00:00.000Z","author":{"id":"aea6b926-91c9-4d07-950c-403fd647883c","displayName":"Bea","avatarUrl":null,"isSample":false}}', '{"status":201,"body":{"comment":{"id":"1","lookId":"2f43d79d-eba5-4078-97cb-9cb5b7ee16ce","authorId":"aea6b926-91c9-4d07-950c-403fd647883c","text":"Looks great","quickAnswer":"looks_great","createdAt":"2026-03-11T12:00:00.000Z","author":{"id":"aea6b926-91c9-4d07-950c-403fd647883c","displayName":"Bea","avatarUrl":null,"isSample":false}}}}', '2027-01-06 12:28:52.93717+00'),
	('aea6b926-91c9-4d07-950c-403fd647883c', 'bea-ships', 'QVceWOJtP+bBvfVX1HbpJQK9w4ZfOvCMKxwls/olIys=', '"51a4f908-59c4-47c5-92c6-c39e6a88f321"', '{"status":201,"body":{"shipment":{"id":"51a4f908-59c4-47c5-92c6-c39e6a88f321","seq":"12","memberId":"aea6b926-91c9-4d07-950c-403fd647883c","memberName":"Bea","status":"queued","address":{"city":"Portland","name":"Bea Example","line1":"1 Sample Street","region":"OR","country":"United States","postalCode":"97201"},"trackingCode":null,"periodStart":"2026-03-05T12:00:00.000Z","createdAt":"2026-03-16T12:00:00.000Z","shippedAt":null,"deliveredAt":null,"items":[{"shipmentId":"51a4f908-59c4-47c5-92c6-c39e6a88f321","itemId":"75c90004-c5b6-4c29-b446-b147354a2230","size":"M","state":"out","purchaseId":null,"item":{"id":"75c90004-c5b6-4c29-b446-b147354a2230","seq":9,"styleCode":"ME-1","brand":"Maison Éloise","name":"Wrap Dress","category":"dress","colors":["navy","cream"],"occasions":["work"],"styleTags":["classic","minimal"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":["/api/media/ab3ddfae-482d-4272-aa11-0dbf31ce62f7"],"status":"live","liveOrder":16,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":6},{"size":"L","stock":0}]}},{"shipmentId":"51a4f908-59c4-47c5-92c6-c39e6a88f321","itemId":"7bef4bd6-38d3-466e-b07b-1e20b0d595d6","size":"M","state":"out","purchaseId":null,"item":{"id":"7bef4bd6-38d3-466e-b07b-1e20b0d595d6","seq":8,"styleCode":"ME-2","brand":"Maison Éloise","name":"Slip Dress","category":"dress","colors":["navy","cream"],"occasions":["work"],"styleTags":["classic","minimal"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":[],"status":"live","liveOrder":15,"avgRating":4,"ratingCount":1,"isSample":false,"sizes":[{"size":"M","stock":6}]}},{"shipmentId":"51a4f908-59c4-47c5-92c6-c39e6a88f321","itemId":"8645233e-32af-48ef-a437-ed768f632f5c","size":"M","state":"out","purchaseId":null,"item":{"id":"8645233e-32af-48ef-a437-ed768f632f5c","seq":7,"styleCode":"ME-3","brand":"Maison Éloise","name":"Silk Blouse","category":"top","colors":["navy","cream"],"occasions":["work"],"styleTags":["classic","minimal"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":[],"status":"live","liveOrder":14,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":6}]}},{"shipmentId":"51a4f908-59c4-47c5-92c6-c39e6a88f321","itemId":"8a517def-0608-49ab-8477-928ee094e336","size":"M","state":"out","purchaseId":null,"item":{"id":"8a517def-0608-49ab-8477-928ee094e336","seq":6,"styleCode":"ME-4","brand":"Maison Éloise","name":"Wool Coat","category":"outerwear","colors":["navy","cream"],"occasions":["work"],"styleTags":["classic","minimal"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":[],"status":"live","liveOrder":13,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":5}]}}],"returns":[],"events":[{"shipmentId":"51a4f908-59c4-47c5-92c6-c39e6a88f321","step":"queued","itemId":null,"createdAt":"2026-03-16T12:00:00.000Z"}],"isCurrent":true}}}', '2027-01-06 12:28:53.339724+00'),
	('748a6cf4-af07-4e80-ae0b-9d3a76203039', 'noor-pauses', 'ohkioN8fKPNzdDmmWzTuKGTrS6Y1tzJQYqxbPytu3b4=', NULL, '{"status":409,"body":{"code":"no_plan","message":"Choose a plan first."}}', '2027-01-06 12:28:53.352542+00'),
	('135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'eve-buys', '0ZEKwuZKY6UdK81ueZL4Cuv30qJREBfdtahsH8UWbCo=', '{"chargeId":"130565ff-c265-46d0-a76f-0345c7f7f684","purchaseId":"4f5469d8-3a33-4ca4-bcbb-67cf35c42d90"}', NULL, '2027-01-06 12:28:53.382172+00'),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', 'ede1289fbe79f204ee07600e2700494e', 'tGCjBrXIo24MMazCv5WIdpsNOsxCv33onule/D195Jg=', NULL, '{"status":200,"body":{"entry":{"memberId":"eb612bc8-10ea-4b9e-8888-accb5c7b5638","itemId":"af5f3b20-0398-4f99-8f48-a3eddaf7de60","size":"M","available":true,"item":{"id":"af5f3b20-0398-4f99-8f48-a3eddaf7de60","seq":5,"styleCode":"ME-5","brand":"Maison Éloise","name":"Pleated Skirt","category":"skirt","colors":["navy","cream"],"occasions":["work"],"styleTags":["classic","minimal"],"retailPrice":40000,"purchasePrice":19900,"photoUrls":[],"status":"live","liveOrder":12,"avgRating":0,"ratingCount":0,"isSample":false,"sizes":[{"size":"M","stock":7}]},"position":4}}}', '2027-01-06 12:32:04.271111+00');

INSERT INTO public.local_gateway_payments (charge_id, amount, outcome) VALUES
	('af96aa36-ce93-4ab3-bb44-ef6d8eee2c46', 14900, 'paid'),
	('e04e906a-99d5-4269-88ac-bd9316c76b0e', 7900, 'paid'),
	('e7ff2370-9e96-42aa-9031-14d9f889cbec', 14900, 'paid'),
	('652ed5fe-14ff-4945-982e-0573a26f3b6a', 7900, 'paid'),
	('25f87747-b517-4d2e-87f1-4be3933f4b26', 14900, 'paid'),
	('26be831a-ecb0-4e22-b869-fa0c470da9c2', 7900, 'paid'),
	('25735cec-fd9d-4aad-9aa4-5faf0d45828d', 7900, 'paid'),
	('5abc9655-5c49-45ac-9e29-acd1c599056d', 19900, 'paid'),
	('e439612e-961a-4eb9-9103-41fec600232d', 7900, 'paid'),
	('54fa7895-61cc-4235-b469-6a334a6233d9', 7900, 'paid'),
	('3fa57996-840d-4f23-a75e-b97403513fb9', 14900, 'paid'),
	('195238d8-bd8b-4df4-bad3-97ff8987dd7d', 14900, 'paid'),
	('a4655d01-4cd0-40ab-b69e-6776211b6e64', 14900, 'paid'),
	('c845d48c-0d9a-43ff-af83-0da2a5bd2719', 14900, 'paid'),
	('debaf003-922e-42d8-a2e1-833d83fd1ce1', 14900, 'paid'),
	('fcdb8240-c978-41a0-a080-9680a06ec4a1', 7900, 'paid'),
	('5368e6c4-09a3-4ec4-b51b-c410a4586b84', 3355, 'paid'),
	('d0fcf92d-40ad-4297-87bb-68ea745ce1e7', 14900, 'declined'),
	('5ae35ae6-57e5-4583-9e93-e39d0d56d0ae', 7900, 'paid'),
	('8933a2f8-4872-4f4a-8626-fa5a6de33b3c', 7900, 'paid'),
	('1369dcc8-73d7-48d4-b69a-ee51674d1590', 14900, 'declined'),
	('7f9bdefc-7ffb-49b6-9382-04a8d49ab871', 19900, 'declined'),
	('130565ff-c265-46d0-a76f-0345c7f7f684', 19900, 'paid');

INSERT INTO public.look_likes (look_id, member_id, created_at, is_recent) VALUES
	('2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', 'aea6b926-91c9-4d07-950c-403fd647883c', '2026-03-11 12:00:00+00', true),
	('2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', '69133fe5-850e-42c3-a4a0-0f3eb218d369', '2026-03-11 12:00:00+00', true);

INSERT INTO public.look_reports (look_id, member_id, created_at) VALUES
	('2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', '68853b33-fae0-4d5b-8d98-b731b232b00c', '2026-03-11 12:00:00+00'),
	('c72d9fc0-c9fc-4c28-89e7-5f7d4eb60cc5', '2a2d418b-6914-4153-a918-82e217c78260', '2026-03-11 12:00:00+00'),
	('c72d9fc0-c9fc-4c28-89e7-5f7d4eb60cc5', 'aea6b926-91c9-4d07-950c-403fd647883c', '2026-03-11 12:00:00+00'),
	('c72d9fc0-c9fc-4c28-89e7-5f7d4eb60cc5', '69133fe5-850e-42c3-a4a0-0f3eb218d369', '2026-03-11 12:00:00+00');

INSERT INTO public.reviews (id, seq, member_id, item_id, fit, size_worn, text, stars, photo_urls, created_at) OVERRIDING SYSTEM VALUE VALUES
	('dae82479-7e83-4809-a1cd-91a2d2d36102', 1, '2a2d418b-6914-4153-a918-82e217c78260', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'small', 'M', 'Snug at the hip', 4, '{/api/media/a580f669-0ac3-429a-8175-bdf525374efa}', '2026-03-10 12:00:00+00');

INSERT INTO public.media (id, purpose, owner_id, look_id, source_hash, jpeg, created_at, review_id) VALUES
	('ab3ddfae-482d-4272-aa11-0dbf31ce62f7', 'catalog', NULL, NULL, 'fdfd319e82e82fd6fbdfe5f1aaf08ca871007ff2a6a068c5ccdb669ffb3ce314', '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000508ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0087405002dfffd9', '2027-01-06 12:28:51.303969+00', NULL),
	('d17d1c06-25dc-4d98-b81a-b96f2f99a245', 'catalog', NULL, NULL, NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000205ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00be804f27ffd9', '2027-01-06 12:28:51.364707+00', NULL),
	('90b255e2-c70b-45eb-bab6-b03412a0e9e7', 'avatar', '2a2d418b-6914-4153-a918-82e217c78260', NULL, NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000608ffc40014110100000000000000000000000000000000ffda000c03010002110311003f009980589fdfffd9', '2027-01-06 12:28:52.804864+00', NULL),
	('a580f669-0ac3-429a-8175-bdf525374efa', 'review', '2a2d418b-6914-4153-a918-82e217c78260', NULL, NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000006ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b9005068ffd9', '2027-01-06 12:28:52.834059+00', 'dae82479-7e83-4809-a1cd-91a2d2d36102'),
	('7e2c6f28-da97-44dd-a02f-513c1842b651', 'look', '2a2d418b-6914-4153-a918-82e217c78260', '2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000508ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0087405002dfffd9', '2027-01-06 12:28:52.893442+00', NULL),
	('6cae9497-fc85-4d41-ba2b-1e4cbae350cd', 'look', '2a2d418b-6914-4153-a918-82e217c78260', '2f43d79d-eba5-4078-97cb-9cb5b7ee16ce', NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000508ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0087405002dfffd9', '2027-01-06 12:28:52.899867+00', NULL),
	('e291894b-3353-436c-a6dd-cbc1beca1d6a', 'look', '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'c72d9fc0-c9fc-4c28-89e7-5f7d4eb60cc5', NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000508ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0087405002dfffd9', '2027-01-06 12:28:52.978587+00', NULL),
	('7f2a5956-8095-4f8e-81ba-818f96282450', 'upload', '69133fe5-850e-42c3-a4a0-0f3eb218d369', NULL, NULL, '\xffd8ffdb0043000403030303020403030304040405060a06060505060c0809070a0e0c0f0e0e0c0d0d0f1116130f1015110d0d131a131517181919190f121b1d1b181d16181918ffdb0043010404040605060b06060b18100d101818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818181818ffc00011080008000603012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000708ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00a5004364a7ffd9', '2027-01-06 12:28:53.358912+00', NULL);

INSERT INTO public.notifications (id, member_id, kind, title, body, data, once_key, read_at, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "3077bbba-4b20-461d-9db4-c8e50f876476"}', NULL, NULL, '2026-01-20 12:00:00+00'),
	(2, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK1', '{"shipmentId": "3077bbba-4b20-461d-9db4-c8e50f876476"}', NULL, NULL, '2026-01-20 12:00:00+00'),
	(3, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "3077bbba-4b20-461d-9db4-c8e50f876476"}', NULL, NULL, '2026-01-20 12:00:00+00'),
	(12, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "da97f13f-a509-4169-aa23-480f754c574f"}', NULL, NULL, '2026-02-14 12:00:00+00'),
	(13, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK4', '{"shipmentId": "da97f13f-a509-4169-aa23-480f754c574f"}', NULL, NULL, '2026-02-14 12:00:00+00'),
	(14, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "da97f13f-a509-4169-aa23-480f754c574f"}', NULL, NULL, '2026-02-14 12:00:00+00'),
	(15, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'billing', 'Your membership has ended', 'You won’t be charged again. Please send back the 1 piece you still have.', '{"status": "canceled"}', NULL, NULL, '2026-02-20 12:00:00+00'),
	(16, 'f13e42e6-e75d-4d40-b62c-89b57611fb97', 'billing', 'Your membership is paused', 'Nothing is charged until you resume.', '{"status": "paused"}', NULL, NULL, '2026-02-20 12:00:00+00'),
	(20, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'billing', 'Please send your pieces back', 'Your membership has ended. Start a return under Shipments, or buy what you love.', '{"status": "canceled"}', 'overdue after 15', NULL, '2026-03-05 12:00:00+00'),
	(21, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "fb0d640d-5cac-4a89-9651-c10bea51df75"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(22, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK5', '{"shipmentId": "fb0d640d-5cac-4a89-9651-c10bea51df75"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(23, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "fb0d640d-5cac-4a89-9651-c10bea51df75"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(24, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "7174cac1-5a7a-4c8b-a7b8-dddaf800c19b"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(25, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK6', '{"shipmentId": "7174cac1-5a7a-4c8b-a7b8-dddaf800c19b"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(26, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "7174cac1-5a7a-4c8b-a7b8-dddaf800c19b"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(27, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "59449ad4-a50f-416a-bdd2-08f05ed2cb35"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(28, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK7', '{"shipmentId": "59449ad4-a50f-416a-bdd2-08f05ed2cb35"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(29, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "59449ad4-a50f-416a-bdd2-08f05ed2cb35"}', NULL, NULL, '2026-03-05 12:00:00+00'),
	(30, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "69240284-eb28-4dd0-a3fc-6e78832e7611"}', NULL, NULL, '2026-03-10 12:00:00+00'),
	(31, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK8', '{"shipmentId": "69240284-eb28-4dd0-a3fc-6e78832e7611"}', NULL, NULL, '2026-03-10 12:00:00+00'),
	(32, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "730ae945-bd50-40e5-92ad-e738d11817a9"}', NULL, NULL, '2026-03-10 12:00:00+00'),
	(33, 'f13e42e6-e75d-4d40-b62c-89b57611fb97', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(34, 'aea6b926-91c9-4d07-950c-403fd647883c', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(35, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(36, '69133fe5-850e-42c3-a4a0-0f3eb218d369', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(37, '931ca0af-1a74-4b8d-9248-302fdb716866', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(38, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(39, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(40, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(9, '2a2d418b-6914-4153-a918-82e217c78260', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "18d0fc80-901e-487c-8a6a-a605513c0a65"}', NULL, '2026-03-11 12:00:00+00', '2026-02-05 12:00:00+00'),
	(10, '2a2d418b-6914-4153-a918-82e217c78260', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK3', '{"shipmentId": "18d0fc80-901e-487c-8a6a-a605513c0a65"}', NULL, '2026-03-11 12:00:00+00', '2026-02-05 12:00:00+00'),
	(11, '2a2d418b-6914-4153-a918-82e217c78260', 'shipment_status', 'Your box has arrived', 'Enjoy your pieces.', '{"shipmentId": "18d0fc80-901e-487c-8a6a-a605513c0a65"}', NULL, '2026-03-11 12:00:00+00', '2026-02-05 12:00:00+00'),
	(17, '2a2d418b-6914-4153-a918-82e217c78260', 'shipment_status', 'We received your return', 'Thank you. Cleaning and minor wear are on us.', '{"shipmentId": "18d0fc80-901e-487c-8a6a-a605513c0a65"}', NULL, '2026-03-11 12:00:00+00', '2026-02-20 12:00:00+00'),
	(18, '2a2d418b-6914-4153-a918-82e217c78260', 'billing', 'Your membership has renewed', 'We charged $79 for the month ahead.', '{"status": "active"}', NULL, '2026-03-11 12:00:00+00', '2026-03-05 12:00:00+00'),
	(41, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(42, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(43, 'eb612bc8-10ea-4b9e-8888-accb5c7b5638', 'fit_feedback', 'Someone in your size wants a second opinion', 'A member who wears size 8 is asking how this fits.', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce"}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(46, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'service', 'One of your Looks is hidden for now', 'Members reported it. We’ll look at it and let you know.', '{}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(47, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'service', 'We removed one of your Looks', 'We looked at it and found that it isn’t right for the members’ feed.', '{}', NULL, NULL, '2026-03-11 12:00:00+00'),
	(19, '2a2d418b-6914-4153-a918-82e217c78260', 'box_ready', 'Your next box is ready to fill', 'Pick your pieces and tap Ship whenever you like.', '{}', NULL, '2026-03-11 12:00:00+00', '2026-03-05 12:00:00+00'),
	(44, '2a2d418b-6914-4153-a918-82e217c78260', 'look_comment', 'Bea commented on your Look', 'Looks great', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce", "commentId": "1"}', NULL, '2026-03-11 12:00:00+00', '2026-03-11 12:00:00+00'),
	(45, '2a2d418b-6914-4153-a918-82e217c78260', 'look_comment', 'Eve commented on your Look', 'Très chic ✨', '{"lookId": "2f43d79d-eba5-4078-97cb-9cb5b7ee16ce", "commentId": "2"}', NULL, '2026-03-11 12:00:00+00', '2026-03-11 12:00:00+00'),
	(48, '2a2d418b-6914-4153-a918-82e217c78260', 'stylist_message', 'Sasha wrote to you', 'Try this one.', '{"threadId": "2a2d418b-6914-4153-a918-82e217c78260", "messageId": "2"}', NULL, '2026-03-11 12:00:00+00', '2026-03-11 12:00:00+00'),
	(49, '2a2d418b-6914-4153-a918-82e217c78260', 'stylist_pick', 'Sasha picked a piece for you', 'Velvet Jumpsuit by Maison Éloise', '{"itemId": "c124c747-6ef2-493a-b9a5-9a614eb4c993"}', NULL, '2026-03-11 12:00:00+00', '2026-03-11 12:00:00+00'),
	(50, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'billing', 'Your payment didn’t go through', 'We couldn’t charge $149 and will try again within 1 day. Pay now to keep shipping.', '{"status": "past_due"}', NULL, NULL, '2026-03-14 12:00:00+00'),
	(51, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'billing', 'Your membership has renewed', 'We charged $79 for the month ahead.', '{"status": "active"}', NULL, NULL, '2026-03-14 12:00:00+00'),
	(52, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'billing', 'Your membership has renewed', 'We charged $79 for the month ahead.', '{"status": "active"}', NULL, NULL, '2026-03-14 12:00:00+00'),
	(53, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'billing', 'Please send your pieces back', 'Your membership has ended. Start a return under Shipments, or buy what you love.', '{"status": "canceled"}', 'overdue after 20', NULL, '2026-03-14 12:00:00+00'),
	(54, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'billing', 'Your payment didn’t go through', 'We couldn’t charge $149 and will try again within 2 days. Pay now to keep shipping.', '{"status": "past_due"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(55, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'shipment_status', 'Your box was lost on the way', 'We’re sorry. You pay nothing for it, and it doesn’t count as your shipment.', '{"shipmentId": "69240284-eb28-4dd0-a3fc-6e78832e7611"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(56, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'box_ready', 'Your next box is ready to fill', 'Pick your pieces and tap Ship whenever you like.', '{}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(57, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'shipment_status', 'We had to cancel your box', 'Its pieces are back in your closet, and it doesn’t count as your shipment.', '{"shipmentId": "730ae945-bd50-40e5-92ad-e738d11817a9"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(58, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'box_ready', 'Your next box is ready to fill', 'Pick your pieces and tap Ship whenever you like.', '{}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(59, '931ca0af-1a74-4b8d-9248-302fdb716866', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "e8f04ec1-184c-4853-9111-5c0f28db3cc2"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(60, '931ca0af-1a74-4b8d-9248-302fdb716866', 'shipment_status', 'Your box is on its way', 'Tracking code: TRACK10', '{"shipmentId": "e8f04ec1-184c-4853-9111-5c0f28db3cc2"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(61, '69133fe5-850e-42c3-a4a0-0f3eb218d369', 'shipment_status', 'We’re packing your box', 'Your pieces are being prepared.', '{"shipmentId": "e2374b65-ca3b-45c6-ae4b-d0078bdaaeb7"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(62, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'shipment_status', 'We received your return', 'We couldn’t find 2 pieces in the bag. Your box shows which.', '{"shipmentId": "59449ad4-a50f-416a-bdd2-08f05ed2cb35"}', NULL, NULL, '2026-03-15 12:00:00+00'),
	(63, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'box_ready', 'Your next box is ready to fill', 'Pick your pieces and tap Ship whenever you like.', '{}', NULL, NULL, '2026-03-15 12:00:00+00');

INSERT INTO public.password_resets (member_id, code_hash, tries_left, expires_at) VALUES
	('748a6cf4-af07-4e80-ae0b-9d3a76203039', '\xe1ed5ecf21c8e1035fc22d1fc5117b35d9d9241aaeee4609e99a5ab55b2a7faf', 5, '2026-03-16 12:15:00+00');

INSERT INTO public.preview_ratings (member_id, item_id, seq, stars, would_rent) OVERRIDING SYSTEM VALUE VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', 'd3caa002-d40c-4300-89ad-92e2e4aa8a22', 1, 5, true);

INSERT INTO public.shipments (id, seq, member_id, status, address, tracking_code, period_start, created_at, shipped_at, delivered_at) OVERRIDING SYSTEM VALUE VALUES
	('3077bbba-4b20-461d-9db4-c8e50f876476', 1, '63e4f380-056b-49d6-b311-5fd0211bf9b0', 'delivered', '{"city": "Portland", "name": "Lea Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK1', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00'),
	('ab75865d-2935-452f-9e43-383b43c246fb', 2, '4671ff85-2797-46d5-9651-27608334ec82', 'cleaned', NULL, 'TRACK2', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00'),
	('da97f13f-a509-4169-aa23-480f754c574f', 4, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'delivered', '{"city": "Portland", "name": "Jo Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK4', '2026-02-14 12:00:00+00', '2026-02-14 12:00:00+00', '2026-02-14 12:00:00+00', '2026-02-14 12:00:00+00'),
	('18d0fc80-901e-487c-8a6a-a605513c0a65', 3, '2a2d418b-6914-4153-a918-82e217c78260', 'cleaned', '{"city": "Portland", "name": "Ada Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK3', '2026-02-05 12:00:00+00', '2026-02-05 12:00:00+00', '2026-02-05 12:00:00+00', '2026-02-05 12:00:00+00'),
	('fb0d640d-5cac-4a89-9651-c10bea51df75', 5, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'delivered', '{"city": "Portland", "name": "Eve Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK5', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00'),
	('69240284-eb28-4dd0-a3fc-6e78832e7611', 8, 'fcefe663-8ef7-44a9-9330-850a830c066a', 'lost', '{"city": "Portland", "name": "Hana Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK8', '2026-02-14 12:00:00+00', '2026-03-10 12:00:00+00', '2026-03-10 12:00:00+00', NULL),
	('730ae945-bd50-40e5-92ad-e738d11817a9', 9, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', 'canceled', '{"city": "Portland", "name": "Iris Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', NULL, '2026-02-14 12:00:00+00', '2026-03-10 12:00:00+00', NULL, NULL),
	('e8f04ec1-184c-4853-9111-5c0f28db3cc2', 10, '931ca0af-1a74-4b8d-9248-302fdb716866', 'shipped', '{"city": "Portland", "name": "Dina Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK10', '2026-03-05 12:00:00+00', '2026-03-15 12:00:00+00', '2026-03-15 12:00:00+00', NULL),
	('e2374b65-ca3b-45c6-ae4b-d0078bdaaeb7', 11, '69133fe5-850e-42c3-a4a0-0f3eb218d369', 'packing', '{"city": "Portland", "name": "Cara Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', NULL, '2026-03-05 12:00:00+00', '2026-03-15 12:00:00+00', NULL, NULL),
	('7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 6, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'return_started', '{"city": "Portland", "name": "Fay Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK6', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00'),
	('59449ad4-a50f-416a-bdd2-08f05ed2cb35', 7, '68853b33-fae0-4d5b-8d98-b731b232b00c', 'return_received', '{"city": "Portland", "name": "Gia Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', 'TRACK7', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00'),
	('51a4f908-59c4-47c5-92c6-c39e6a88f321', 12, 'aea6b926-91c9-4d07-950c-403fd647883c', 'queued', '{"city": "Portland", "name": "Bea Example", "line1": "1 Sample Street", "region": "OR", "country": "United States", "postalCode": "97201"}', NULL, '2026-03-05 12:00:00+00', '2026-03-16 12:00:00+00', NULL, NULL);

INSERT INTO public.shipment_items (shipment_id, item_id, size, "position", state) VALUES
	('3077bbba-4b20-461d-9db4-c8e50f876476', 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', 1, 'out'),
	('ab75865d-2935-452f-9e43-383b43c246fb', 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', 1, 'returned'),
	('da97f13f-a509-4169-aa23-480f754c574f', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', 1, 'out'),
	('18d0fc80-901e-487c-8a6a-a605513c0a65', '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 1, 'purchased'),
	('18d0fc80-901e-487c-8a6a-a605513c0a65', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 2, 'returned'),
	('18d0fc80-901e-487c-8a6a-a605513c0a65', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 3, 'returned'),
	('18d0fc80-901e-487c-8a6a-a605513c0a65', '8a517def-0608-49ab-8477-928ee094e336', 'M', 4, 'returned'),
	('fb0d640d-5cac-4a89-9651-c10bea51df75', 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', 1, 'out'),
	('fb0d640d-5cac-4a89-9651-c10bea51df75', 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', 2, 'out'),
	('7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', 1, 'out'),
	('69240284-eb28-4dd0-a3fc-6e78832e7611', '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 1, 'written_off'),
	('69240284-eb28-4dd0-a3fc-6e78832e7611', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 2, 'written_off'),
	('69240284-eb28-4dd0-a3fc-6e78832e7611', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 3, 'written_off'),
	('69240284-eb28-4dd0-a3fc-6e78832e7611', '8a517def-0608-49ab-8477-928ee094e336', 'M', 4, 'written_off'),
	('730ae945-bd50-40e5-92ad-e738d11817a9', '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 1, 'canceled'),
	('730ae945-bd50-40e5-92ad-e738d11817a9', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 2, 'canceled'),
	('730ae945-bd50-40e5-92ad-e738d11817a9', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 3, 'canceled'),
	('730ae945-bd50-40e5-92ad-e738d11817a9', '8a517def-0608-49ab-8477-928ee094e336', 'M', 4, 'canceled'),
	('e8f04ec1-184c-4853-9111-5c0f28db3cc2', '8a517def-0608-49ab-8477-928ee094e336', 'M', 1, 'out'),
	('e2374b65-ca3b-45c6-ae4b-d0078bdaaeb7', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 1, 'out'),
	('59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', 2, 'kept'),
	('59449ad4-a50f-416a-bdd2-08f05ed2cb35', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 1, 'returned'),
	('59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', 3, 'written_off'),
	('51a4f908-59c4-47c5-92c6-c39e6a88f321', '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 1, 'out'),
	('51a4f908-59c4-47c5-92c6-c39e6a88f321', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 2, 'out'),
	('51a4f908-59c4-47c5-92c6-c39e6a88f321', '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 3, 'out'),
	('51a4f908-59c4-47c5-92c6-c39e6a88f321', '8a517def-0608-49ab-8477-928ee094e336', 'M', 4, 'out');

INSERT INTO public.purchases (id, member_id, shipment_id, item_id, charge_id, price, status, created_at) VALUES
	('bab672b7-18ad-472c-9d4f-ce16089fceef', '2a2d418b-6914-4153-a918-82e217c78260', '18d0fc80-901e-487c-8a6a-a605513c0a65', '75c90004-c5b6-4c29-b446-b147354a2230', '5abc9655-5c49-45ac-9e29-acd1c599056d', 19900, 'paid', '2026-02-14 12:00:00+00'),
	('efc19ab8-31db-4ce3-994e-5dabaf690545', 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'da97f13f-a509-4169-aa23-480f754c574f', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', '7f9bdefc-7ffb-49b6-9382-04a8d49ab871', 19900, 'failed', '2026-03-16 12:00:00+00'),
	('4f5469d8-3a33-4ca4-bcbb-67cf35c42d90', '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'fb0d640d-5cac-4a89-9651-c10bea51df75', 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', '130565ff-c265-46d0-a76f-0345c7f7f684', 19900, 'pending', '2026-03-16 12:00:00+00');

INSERT INTO public.returns (id, seq, shipment_id, status, created_at, received_at) OVERRIDING SYSTEM VALUE VALUES
	('ddbcb05a-d3a0-4370-8d0a-c6a46e2d58fe', 1, 'ab75865d-2935-452f-9e43-383b43c246fb', 'cleaned', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00'),
	('e84d8f9d-0c07-4de5-aaef-93b2670ea8c8', 2, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'cleaned', '2026-02-14 12:00:00+00', '2026-02-20 12:00:00+00'),
	('5c173a73-3748-440f-9435-adbe34526c3b', 3, '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'started', '2026-03-15 12:00:00+00', NULL),
	('abf193c5-26d6-48f4-989d-2bbb017e7451', 4, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'received', '2026-03-15 12:00:00+00', '2026-03-15 12:00:00+00');

INSERT INTO public.return_items (return_id, item_id, condition, retired) VALUES
	('ddbcb05a-d3a0-4370-8d0a-c6a46e2d58fe', 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'good', false),
	('e84d8f9d-0c07-4de5-aaef-93b2670ea8c8', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'good', false),
	('e84d8f9d-0c07-4de5-aaef-93b2670ea8c8', '8645233e-32af-48ef-a437-ed768f632f5c', 'minor_damage', false),
	('e84d8f9d-0c07-4de5-aaef-93b2670ea8c8', '8a517def-0608-49ab-8477-928ee094e336', 'major_damage', true),
	('5c173a73-3748-440f-9435-adbe34526c3b', 'be1f0063-c62c-4bf8-9a15-486757b3fba9', NULL, false),
	('abf193c5-26d6-48f4-989d-2bbb017e7451', '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'good', false),
	('abf193c5-26d6-48f4-989d-2bbb017e7451', 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'missing', false),
	('abf193c5-26d6-48f4-989d-2bbb017e7451', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'missing', false);

INSERT INTO public.search_entries (member_id, identity, seq, query, filters, created_at) OVERRIDING SYSTEM VALUE VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', '5iJ45bt0+ffsOFZd+iMFORs+Vtg=', 1, 'silk', '{"category": "top"}', '2026-03-10 12:00:00+00');

INSERT INTO public.sessions (id, token_hash, member_id, push_token, expires_at) VALUES
	('a22759b6-0b8d-4134-970d-f6c018a9071d', '\x5c2cc8c1fcce04fa9bd939432718b5a5f8b3d084202062c2a55476ce2be845f9', '95fa4eba-f871-4c60-a4b3-ed922f93f687', NULL, '2027-04-06 12:28:51.234144+00'),
	('b2a3a95b-c7bf-4dff-abb3-912e5b4ee19b', '\x2f87c6da5bcc6bb10c6eda542b3c07e499f158d9ecb7cdd5dd5125904377a695', 'f07b4baa-c622-4b3a-86d7-99e3607a7dc7', NULL, '2027-04-06 12:28:51.257439+00'),
	('7d7c4b4b-4710-4444-aa17-4cb1d0a17dcd', '\x23ab3e43020c0a83cd9f324583d01ff56af696c96e49c495480aff1ec9c3245e', '2a2d418b-6914-4153-a918-82e217c78260', 'ExponentPushToken[sample-phone-of-ada]', '2027-04-06 12:28:51.841033+00'),
	('005e48b8-e453-46b7-98ce-c4e1314ca942', '\x60b314d18ac5f60197f9eafa3f91f1e71707d7e02775973eb296ede0a47901de', 'aea6b926-91c9-4d07-950c-403fd647883c', NULL, '2027-04-06 12:28:52.267544+00'),
	('708f7dee-d877-4294-bcec-f1ec159c6291', '\xaafc818c200253586a16492d660f4473421ea2896bc3d6db7aa21fd733c71137', '69133fe5-850e-42c3-a4a0-0f3eb218d369', NULL, '2027-04-06 12:28:52.293636+00'),
	('e5c7ea25-59a8-4772-8544-a3996f03741e', '\x408f2151b6fd8fc818d047d2b4463ca93434470b97190242fbb2d650640e8ba4', '931ca0af-1a74-4b8d-9248-302fdb716866', NULL, '2027-04-06 12:28:52.32723+00'),
	('6298e18a-48ea-426c-a134-0413f0c286a7', '\x50c4cb4473a6a7b1ef0c2c684155480edb226e70cea9eb9718c2da2009b1165b', '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', NULL, '2027-04-06 12:28:52.359321+00'),
	('4b4fbbf8-574c-4e8c-b9c9-13733486a625', '\xff76c0d15e74f0eefb0a6f84a1afd9ff56f3d7217865de3e08fb5367c07e347c', '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', NULL, '2027-04-06 12:28:52.384933+00'),
	('ea5ed8eb-28ea-4f32-92cc-39eb0cc3952b', '\x02cd7c6cdb891d268f4eaba1736260b96a8a08e0877d8118210887dcb657e0ba', '68853b33-fae0-4d5b-8d98-b731b232b00c', NULL, '2027-04-06 12:28:52.40638+00'),
	('f54fd6ea-ff83-47e9-a7bf-5974897254ae', '\xd7d9b1eeab6920999b5098573923f9e8a9049e41667a60d956d6fab9bbeb7423', 'fcefe663-8ef7-44a9-9330-850a830c066a', NULL, '2027-04-06 12:28:52.088824+00'),
	('9335858e-40b5-4541-acd2-80c2e7e0707e', '\x0d49c09245a909974c04813f08b070539436401576b303d3e81b22d6ac147ce6', '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', NULL, '2027-04-06 12:28:52.117374+00'),
	('bcabba14-f4cc-472f-b669-cedf54657b78', '\x42a0967d2e71197ab5196e9380544011cbd59436eeb6524c554e9eee74b9b6d8', 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', NULL, '2027-04-06 12:28:51.982661+00'),
	('84ff60e9-6a1a-4ba5-8b40-eba00e9e24b5', '\x8c17afa63022220c99647e281783e2be085eafd345d8d06f06a6dcc44cd648d5', 'f13e42e6-e75d-4d40-b62c-89b57611fb97', NULL, '2027-04-06 12:28:51.601548+00'),
	('d8aa127d-87d7-40e7-ae5b-151421c8cd88', '\xc2a6ce26195496b6681bcc48c62d2a91e2484d016becd9435c57f5bd783a90bf', '63e4f380-056b-49d6-b311-5fd0211bf9b0', NULL, '2027-04-06 12:28:51.460689+00'),
	('e5b33ace-30b1-43e9-9d63-8daba19af6d1', '\xcb57a918543ce267aca76bf60215e57c5c870b770c08122280e13e67f518e0be', '748a6cf4-af07-4e80-ae0b-9d3a76203039', NULL, '2027-04-06 12:28:52.682388+00'),
	('8ecd9584-296e-4247-8213-4f05dc0c4416', '\xc45519f53f081ad890487be9a7afffe7c87f877b2a221a001cd5f71744aea47c', 'eb612bc8-10ea-4b9e-8888-accb5c7b5638', NULL, '2027-04-06 12:28:52.42832+00'),
	('684e35e9-9305-4400-8275-14f8084a40d0', '\x62ec245e43915667512df7e96803edef9117b3f0d01abe027566cb3d9de84537', '5ccbb535-c1a0-490d-b4c0-f293e03e77e2', NULL, '2027-04-06 12:32:29.835807+00'),
	('79f91304-db38-478f-ac17-b093fba2a4ca', '\xe19ac4c1a868a514056fda11efd8a7fd1ca88d377f3e475ef9d3fd418672987a', 'eb612bc8-10ea-4b9e-8888-accb5c7b5638', NULL, '2027-04-06 12:31:08.395375+00');

INSERT INTO public.shipment_events (id, shipment_id, step, item_id, actor_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '3077bbba-4b20-461d-9db4-c8e50f876476', 'queued', NULL, '63e4f380-056b-49d6-b311-5fd0211bf9b0', '2026-01-20 12:00:00+00'),
	(2, '3077bbba-4b20-461d-9db4-c8e50f876476', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(3, '3077bbba-4b20-461d-9db4-c8e50f876476', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(4, '3077bbba-4b20-461d-9db4-c8e50f876476', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(6, 'ab75865d-2935-452f-9e43-383b43c246fb', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(7, 'ab75865d-2935-452f-9e43-383b43c246fb', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(8, 'ab75865d-2935-452f-9e43-383b43c246fb', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(10, 'ab75865d-2935-452f-9e43-383b43c246fb', 'return_received', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(11, 'ab75865d-2935-452f-9e43-383b43c246fb', 'cleaned', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-01-20 12:00:00+00'),
	(12, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'queued', NULL, '2a2d418b-6914-4153-a918-82e217c78260', '2026-02-05 12:00:00+00'),
	(13, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-05 12:00:00+00'),
	(14, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-05 12:00:00+00'),
	(15, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-05 12:00:00+00'),
	(5, 'ab75865d-2935-452f-9e43-383b43c246fb', 'queued', NULL, '4671ff85-2797-46d5-9651-27608334ec82', '2026-01-20 12:00:00+00'),
	(9, 'ab75865d-2935-452f-9e43-383b43c246fb', 'return_started', NULL, '4671ff85-2797-46d5-9651-27608334ec82', '2026-01-20 12:00:00+00'),
	(16, 'da97f13f-a509-4169-aa23-480f754c574f', 'queued', NULL, 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', '2026-02-14 12:00:00+00'),
	(17, 'da97f13f-a509-4169-aa23-480f754c574f', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-14 12:00:00+00'),
	(18, 'da97f13f-a509-4169-aa23-480f754c574f', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-14 12:00:00+00'),
	(19, 'da97f13f-a509-4169-aa23-480f754c574f', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-14 12:00:00+00'),
	(20, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'purchased', '75c90004-c5b6-4c29-b446-b147354a2230', '2a2d418b-6914-4153-a918-82e217c78260', '2026-02-14 12:00:00+00'),
	(21, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'return_started', NULL, '2a2d418b-6914-4153-a918-82e217c78260', '2026-02-14 12:00:00+00'),
	(22, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'return_received', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-20 12:00:00+00'),
	(23, '18d0fc80-901e-487c-8a6a-a605513c0a65', 'cleaned', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-02-20 12:00:00+00'),
	(24, 'fb0d640d-5cac-4a89-9651-c10bea51df75', 'queued', NULL, '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', '2026-03-05 12:00:00+00'),
	(25, 'fb0d640d-5cac-4a89-9651-c10bea51df75', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(26, 'fb0d640d-5cac-4a89-9651-c10bea51df75', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(27, 'fb0d640d-5cac-4a89-9651-c10bea51df75', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(28, '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'queued', NULL, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', '2026-03-05 12:00:00+00'),
	(29, '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(30, '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(31, '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(32, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'queued', NULL, '68853b33-fae0-4d5b-8d98-b731b232b00c', '2026-03-05 12:00:00+00'),
	(33, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(34, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(35, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'delivered', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-05 12:00:00+00'),
	(36, '69240284-eb28-4dd0-a3fc-6e78832e7611', 'queued', NULL, 'fcefe663-8ef7-44a9-9330-850a830c066a', '2026-03-10 12:00:00+00'),
	(37, '69240284-eb28-4dd0-a3fc-6e78832e7611', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-10 12:00:00+00'),
	(38, '69240284-eb28-4dd0-a3fc-6e78832e7611', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-10 12:00:00+00'),
	(39, '730ae945-bd50-40e5-92ad-e738d11817a9', 'queued', NULL, '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '2026-03-10 12:00:00+00'),
	(40, '730ae945-bd50-40e5-92ad-e738d11817a9', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-10 12:00:00+00'),
	(41, '69240284-eb28-4dd0-a3fc-6e78832e7611', 'lost', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(42, '730ae945-bd50-40e5-92ad-e738d11817a9', 'canceled', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(43, 'e8f04ec1-184c-4853-9111-5c0f28db3cc2', 'queued', NULL, '931ca0af-1a74-4b8d-9248-302fdb716866', '2026-03-15 12:00:00+00'),
	(44, 'e8f04ec1-184c-4853-9111-5c0f28db3cc2', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(45, 'e8f04ec1-184c-4853-9111-5c0f28db3cc2', 'shipped', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(46, 'e2374b65-ca3b-45c6-ae4b-d0078bdaaeb7', 'queued', NULL, '69133fe5-850e-42c3-a4a0-0f3eb218d369', '2026-03-15 12:00:00+00'),
	(47, 'e2374b65-ca3b-45c6-ae4b-d0078bdaaeb7', 'packing', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(48, '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', 'return_started', NULL, '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', '2026-03-15 12:00:00+00'),
	(49, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'return_started', NULL, '68853b33-fae0-4d5b-8d98-b731b232b00c', '2026-03-15 12:00:00+00'),
	(50, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'return_received', NULL, '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(51, '59449ad4-a50f-416a-bdd2-08f05ed2cb35', 'piece_written_off', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '2026-03-15 12:00:00+00'),
	(52, '51a4f908-59c4-47c5-92c6-c39e6a88f321', 'queued', NULL, 'aea6b926-91c9-4d07-950c-403fd647883c', '2026-03-16 12:00:00+00');

INSERT INTO public.stock_ledger (id, item_id, size, change, stock_after, reason, actor_id, shipment_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(2, 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(3, 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(4, 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(5, '8a517def-0608-49ab-8477-928ee094e336', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(6, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(7, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(8, '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 9, 9, 'import', NULL, NULL, '2026-01-05 12:00:00+00'),
	(9, '6e1064ac-97e0-47d1-925b-f0771d28e7cc', 'M', 2, 2, 'count', '95fa4eba-f871-4c60-a4b3-ed922f93f687', NULL, '2026-01-05 12:00:00+00'),
	(10, '770960a5-03aa-4813-8045-62452a3235cb', 'M', 2, 2, 'count', '95fa4eba-f871-4c60-a4b3-ed922f93f687', NULL, '2026-01-05 12:00:00+00'),
	(11, 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', -1, 8, 'shipped', '63e4f380-056b-49d6-b311-5fd0211bf9b0', '3077bbba-4b20-461d-9db4-c8e50f876476', '2026-01-20 12:00:00+00'),
	(13, 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', 1, 9, 'cleaned', '95fa4eba-f871-4c60-a4b3-ed922f93f687', 'ab75865d-2935-452f-9e43-383b43c246fb', '2026-01-20 12:00:00+00'),
	(14, '8a517def-0608-49ab-8477-928ee094e336', 'M', -1, 8, 'shipped', '2a2d418b-6914-4153-a918-82e217c78260', '18d0fc80-901e-487c-8a6a-a605513c0a65', '2026-02-05 12:00:00+00'),
	(15, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', -1, 8, 'shipped', '2a2d418b-6914-4153-a918-82e217c78260', '18d0fc80-901e-487c-8a6a-a605513c0a65', '2026-02-05 12:00:00+00'),
	(16, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', -1, 8, 'shipped', '2a2d418b-6914-4153-a918-82e217c78260', '18d0fc80-901e-487c-8a6a-a605513c0a65', '2026-02-05 12:00:00+00'),
	(17, '75c90004-c5b6-4c29-b446-b147354a2230', 'M', -1, 8, 'shipped', '2a2d418b-6914-4153-a918-82e217c78260', '18d0fc80-901e-487c-8a6a-a605513c0a65', '2026-02-05 12:00:00+00'),
	(12, 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', -1, 8, 'shipped', '4671ff85-2797-46d5-9651-27608334ec82', 'ab75865d-2935-452f-9e43-383b43c246fb', '2026-01-20 12:00:00+00'),
	(18, 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', -1, 8, 'shipped', 'afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', 'da97f13f-a509-4169-aa23-480f754c574f', '2026-02-14 12:00:00+00'),
	(19, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 1, 9, 'cleaned', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '18d0fc80-901e-487c-8a6a-a605513c0a65', '2026-02-20 12:00:00+00'),
	(20, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 1, 9, 'cleaned', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '18d0fc80-901e-487c-8a6a-a605513c0a65', '2026-02-20 12:00:00+00'),
	(21, 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', -1, 8, 'shipped', '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'fb0d640d-5cac-4a89-9651-c10bea51df75', '2026-03-05 12:00:00+00'),
	(22, 'b616ffb6-63fb-4faa-a95b-9abe29ab6e14', 'M', -1, 7, 'shipped', '135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', 'fb0d640d-5cac-4a89-9651-c10bea51df75', '2026-03-05 12:00:00+00'),
	(23, 'be1f0063-c62c-4bf8-9a15-486757b3fba9', 'M', -1, 8, 'shipped', '8a9c08be-63b2-4ae8-a3f2-7748355a7db0', '7174cac1-5a7a-4c8b-a7b8-dddaf800c19b', '2026-03-05 12:00:00+00'),
	(24, 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 'M', -1, 7, 'shipped', '68853b33-fae0-4d5b-8d98-b731b232b00c', '59449ad4-a50f-416a-bdd2-08f05ed2cb35', '2026-03-05 12:00:00+00'),
	(25, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', -1, 8, 'shipped', '68853b33-fae0-4d5b-8d98-b731b232b00c', '59449ad4-a50f-416a-bdd2-08f05ed2cb35', '2026-03-05 12:00:00+00'),
	(26, 'af5f3b20-0398-4f99-8f48-a3eddaf7de60', 'M', -1, 7, 'shipped', '68853b33-fae0-4d5b-8d98-b731b232b00c', '59449ad4-a50f-416a-bdd2-08f05ed2cb35', '2026-03-05 12:00:00+00'),
	(27, '8a517def-0608-49ab-8477-928ee094e336', 'M', -1, 7, 'shipped', 'fcefe663-8ef7-44a9-9330-850a830c066a', '69240284-eb28-4dd0-a3fc-6e78832e7611', '2026-03-10 12:00:00+00'),
	(28, '75c90004-c5b6-4c29-b446-b147354a2230', 'M', -1, 7, 'shipped', 'fcefe663-8ef7-44a9-9330-850a830c066a', '69240284-eb28-4dd0-a3fc-6e78832e7611', '2026-03-10 12:00:00+00'),
	(29, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', -1, 8, 'shipped', 'fcefe663-8ef7-44a9-9330-850a830c066a', '69240284-eb28-4dd0-a3fc-6e78832e7611', '2026-03-10 12:00:00+00'),
	(30, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', -1, 7, 'shipped', 'fcefe663-8ef7-44a9-9330-850a830c066a', '69240284-eb28-4dd0-a3fc-6e78832e7611', '2026-03-10 12:00:00+00'),
	(31, '8a517def-0608-49ab-8477-928ee094e336', 'M', -1, 6, 'shipped', '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-10 12:00:00+00'),
	(32, '75c90004-c5b6-4c29-b446-b147354a2230', 'M', -1, 6, 'shipped', '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-10 12:00:00+00'),
	(33, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', -1, 7, 'shipped', '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-10 12:00:00+00'),
	(34, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', -1, 6, 'shipped', '88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-10 12:00:00+00'),
	(35, '75c90004-c5b6-4c29-b446-b147354a2230', 'M', 1, 7, 'canceled', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-15 12:00:00+00'),
	(36, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', 1, 7, 'canceled', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-15 12:00:00+00'),
	(37, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', 1, 8, 'canceled', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-15 12:00:00+00'),
	(38, '8a517def-0608-49ab-8477-928ee094e336', 'M', 1, 7, 'canceled', '95fa4eba-f871-4c60-a4b3-ed922f93f687', '730ae945-bd50-40e5-92ad-e738d11817a9', '2026-03-15 12:00:00+00'),
	(39, '8a517def-0608-49ab-8477-928ee094e336', 'M', -1, 6, 'shipped', '931ca0af-1a74-4b8d-9248-302fdb716866', 'e8f04ec1-184c-4853-9111-5c0f28db3cc2', '2026-03-15 12:00:00+00'),
	(40, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', -1, 7, 'shipped', '69133fe5-850e-42c3-a4a0-0f3eb218d369', 'e2374b65-ca3b-45c6-ae4b-d0078bdaaeb7', '2026-03-15 12:00:00+00'),
	(41, '6e1064ac-97e0-47d1-925b-f0771d28e7cc', 'M', 1, 3, 'count', '95fa4eba-f871-4c60-a4b3-ed922f93f687', NULL, '2026-03-15 12:00:00+00'),
	(42, '75c90004-c5b6-4c29-b446-b147354a2230', 'M', -1, 6, 'shipped', 'aea6b926-91c9-4d07-950c-403fd647883c', '51a4f908-59c4-47c5-92c6-c39e6a88f321', '2026-03-16 12:00:00+00'),
	(43, '7bef4bd6-38d3-466e-b07b-1e20b0d595d6', 'M', -1, 6, 'shipped', 'aea6b926-91c9-4d07-950c-403fd647883c', '51a4f908-59c4-47c5-92c6-c39e6a88f321', '2026-03-16 12:00:00+00'),
	(44, '8645233e-32af-48ef-a437-ed768f632f5c', 'M', -1, 6, 'shipped', 'aea6b926-91c9-4d07-950c-403fd647883c', '51a4f908-59c4-47c5-92c6-c39e6a88f321', '2026-03-16 12:00:00+00'),
	(45, '8a517def-0608-49ab-8477-928ee094e336', 'M', -1, 5, 'shipped', 'aea6b926-91c9-4d07-950c-403fd647883c', '51a4f908-59c4-47c5-92c6-c39e6a88f321', '2026-03-16 12:00:00+00');

INSERT INTO public.stylist_picks (member_id, item_id, seq, created_at) OVERRIDING SYSTEM VALUE VALUES
	('2a2d418b-6914-4153-a918-82e217c78260', 'c124c747-6ef2-493a-b9a5-9a614eb4c993', 1, '2026-03-11 12:00:00+00');

INSERT INTO public.subscriptions (member_id, external_id, plan_id, status, anchor_at, current_period_start, current_period_end, swaps_used_this_period, extra_shipments, pending_plan_id, pending_status, past_due_since, next_retry_at) VALUES
	('4671ff85-2797-46d5-9651-27608334ec82', '268c9376-5228-417c-80cb-5c9a0c99d98c', 'unlimited', 'canceled', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-02-20 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL),
	('63e4f380-056b-49d6-b311-5fd0211bf9b0', 'd0dfce26-108c-42a5-9b3c-995f34685615', 'unlimited', 'canceled', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-02-20 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL),
	('f13e42e6-e75d-4d40-b62c-89b57611fb97', 'b75830e5-443a-4dd7-92f6-009293d6f480', 'four', 'paused', '2026-01-20 12:00:00+00', '2026-01-20 12:00:00+00', '2026-02-20 12:00:00+00', 0, 0, NULL, NULL, NULL, NULL),
	('eb612bc8-10ea-4b9e-8888-accb5c7b5638', '38c94e32-6275-4e3e-8bd8-ade1c6b38b77', 'four', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 0, 0, NULL, NULL, NULL, NULL),
	('135bd4eb-ec18-40dc-b9ec-6c0448e71d1c', '39bd9199-0f51-424d-bca6-f0089e890f54', 'unlimited', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL),
	('68853b33-fae0-4d5b-8d98-b731b232b00c', 'a5cb479d-232f-4376-8ad6-29f007569ffa', 'unlimited', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL),
	('2a2d418b-6914-4153-a918-82e217c78260', '95ee7f73-490c-457e-b2cf-533497c3d9d9', 'seven', 'active', '2026-02-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 0, 0, NULL, NULL, NULL, NULL),
	('afca496e-0d13-4c6f-8fe0-15f57bd3d0e7', '642c8185-2216-4f51-8052-18e043ef3ddf', 'unlimited', 'past_due', '2026-02-14 12:00:00+00', '2026-02-14 12:00:00+00', '2026-03-14 12:00:00+00', 1, 0, NULL, NULL, '2026-03-14 12:00:00+00', '2026-03-17 12:00:00+00'),
	('fcefe663-8ef7-44a9-9330-850a830c066a', 'cda7e34c-02a4-4c4c-89d7-0a57a6a78eaf', 'four', 'active', '2026-02-14 12:00:00+00', '2026-03-14 12:00:00+00', '2026-04-14 12:00:00+00', 0, 1, NULL, NULL, NULL, NULL),
	('88a52bbd-4c57-4422-9ae2-26d2d7c2da6e', '74e2cf13-6b1a-4e19-92a8-47b728248667', 'four', 'active', '2026-02-14 12:00:00+00', '2026-03-14 12:00:00+00', '2026-04-14 12:00:00+00', 0, 1, NULL, NULL, NULL, NULL),
	('931ca0af-1a74-4b8d-9248-302fdb716866', 'aa1e7f42-1c0d-4570-9d58-cf0e6f21cf93', 'unlimited', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 1, 0, NULL, 'canceled', NULL, NULL),
	('69133fe5-850e-42c3-a4a0-0f3eb218d369', 'cc590b21-955a-4155-9ceb-b0d89ced720c', 'unlimited', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 1, 0, 'four', NULL, NULL, NULL),
	('8a9c08be-63b2-4ae8-a3f2-7748355a7db0', 'f7505069-02ba-441e-8080-56ff80b331cb', 'unlimited', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 1, 0, NULL, 'paused', NULL, NULL),
	('aea6b926-91c9-4d07-950c-403fd647883c', '9ea1e109-b46b-427c-8a05-821d103276df', 'four', 'active', '2026-03-05 12:00:00+00', '2026-03-05 12:00:00+00', '2026-04-05 12:00:00+00', 1, 0, NULL, NULL, NULL, NULL),
	('5ccbb535-c1a0-490d-b4c0-f293e03e77e2', '60905503-7146-4805-be68-47829ebfdcea', 'four', 'trialing', '2026-03-16 12:00:00+00', '2026-03-16 12:00:00+00', '2026-04-16 12:00:00+00', 0, 0, NULL, NULL, NULL, NULL);
SELECT pg_catalog.setval('public.blocks_seq_seq', 1, true);
SELECT pg_catalog.setval('public.broadcasts_id_seq', 2, true);
SELECT pg_catalog.setval('public.charges_seq_seq', 23, true);
SELECT pg_catalog.setval('public.chat_messages_id_seq', 3, true);
SELECT pg_catalog.setval('public.comments_id_seq', 2, true);
SELECT pg_catalog.setval('public.favorites_seq_seq', 2, true);
SELECT pg_catalog.setval('public.item_live_order', 18, true);
SELECT pg_catalog.setval('public.items_seq_seq', 11, true);
SELECT pg_catalog.setval('public.looks_seq_seq', 3, true);
SELECT pg_catalog.setval('public.members_seq_seq', 19, true);
SELECT pg_catalog.setval('public.notifications_id_seq', 63, true);
SELECT pg_catalog.setval('public.preview_ratings_seq_seq', 1, true);
SELECT pg_catalog.setval('public.returns_seq_seq', 4, true);
SELECT pg_catalog.setval('public.reviews_seq_seq', 1, true);
SELECT pg_catalog.setval('public.search_entries_seq_seq', 1, true);
SELECT pg_catalog.setval('public.shipment_events_id_seq', 52, true);
SELECT pg_catalog.setval('public.shipments_seq_seq', 12, true);
SELECT pg_catalog.setval('public.stock_ledger_id_seq', 45, true);
SELECT pg_catalog.setval('public.stylist_picks_seq_seq', 1, true);
