INSERT INTO public.accounts_company (id, name, currency, erp_imported_at) VALUES
	(1, 'Ellery Food & Drink', 'EUR', '2027-01-11 08:00:08.807038+00');
INSERT INTO public.accounts_user (password, last_login, is_superuser, id, email, name, role, seller_code, managed_seller_codes, is_active, is_staff) VALUES
	('!', NULL, true, 'b1d2709d-a868-409d-aa65-83243875d9a2', 'manager@example.com', 'Helen Marsh', 'manager', '', '{S01}', true, true),
	('!', '2027-01-11 08:00:07.066448+00', false, '8d38ef7c-5d56-46db-b68b-6ddb29b37e3c', 'seller@example.com', 'Marta Ribeiro', 'seller', 'S01', '{}', true, false);
INSERT INTO public.accounts_seller (version, deleted, code, name) VALUES
	(1, false, 'S01', 'Marta Ribeiro');
INSERT INTO public.catalogue_family (version, deleted, id, name) VALUES
	(3, false, 'F3', 'Deli'),
	(3, false, 'F7', 'Pantry'),
	(3, false, 'F6', 'Produce'),
	(3, false, 'F2', 'Dairy'),
	(3, false, 'F5', 'Frozen'),
	(3, false, 'F4', 'Bakery'),
	(3, false, 'F1', 'Drinks');
INSERT INTO public.catalogue_pricelist (version, deleted, id, name) VALUES
	(5, false, 'PL2', 'Retail'),
	(5, false, 'PL1', 'Hospitality'),
	(5, false, 'PL3', 'Key accounts');
INSERT INTO public.catalogue_product (version, deleted, id, name, code, family_id, group_id, price, tax_rate, units_per_pack, packaging, stock, stock_at, promo, discounted_stock, barcode, weight_kg, storage_condition, is_active, photo_url) VALUES
	(6, false, 'P1002', 'Harbour lager, 50 cl', '1002', 'F1', 'G1', 1.0800, 0.21000, 20, 'Case of 20', 2400.000, '2027-01-10 21:00:00+00', NULL, false, '2004180000377', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1003', 'Amber ale, 33 cl', '1003', 'F1', 'G1', 1.1000, 0.21000, 24, 'Case of 24', 648.000, '2027-01-10 21:00:00+00', NULL, false, '2004180000742', 0.550, 'Dry, room temperature', true, NULL),
	(6, false, 'P1004', 'Amber ale, 50 cl', '1004', 'F1', 'G1', 1.5800, 0.21000, 20, 'Case of 20', 680.000, '2027-01-10 21:00:00+00', NULL, false, '2004180001114', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1005', 'Kölsch-style blonde, 33 cl', '1005', 'F1', 'G1', 1.0500, 0.21000, 24, 'Case of 24', 1320.000, '2027-01-10 21:00:00+00', NULL, false, '2004180001480', 0.550, 'Dry, room temperature', true, NULL),
	(6, false, 'P1006', 'Kölsch-style blonde, 50 cl', '1006', 'F1', 'G1', 1.5100, 0.21000, 20, 'Case of 20', 0.000, '2027-01-10 21:00:00+00', NULL, false, '2004180001855', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1007', 'Session IPA, 33 cl', '1007', 'F1', 'G1', 1.3500, 0.21000, 24, 'Case of 24', 1968.000, '2027-01-10 21:00:00+00', NULL, false, '2004180002227', 0.550, 'Dry, room temperature', true, NULL),
	(6, false, 'P1008', 'Session IPA, 50 cl', '1008', 'F1', 'G1', 1.9400, 0.21000, 20, 'Case of 20', 320.000, '2027-01-10 21:00:00+00', NULL, false, '2004180002593', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1009', 'Alcohol-free lager, 33 cl', '1009', 'F1', 'G1', 0.7200, 0.21000, 24, 'Case of 24', 3336.000, '2027-01-10 21:00:00+00', NULL, false, '2004180002968', 0.550, 'Dry, room temperature', true, NULL),
	(6, false, 'P1010', 'Alcohol-free lager, 50 cl', '1010', 'F1', 'G1', 1.0400, 0.21000, 20, 'Case of 20', 540.000, '2027-01-10 21:00:00+00', NULL, false, '2004180003330', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1011', 'Dry orchard cider, 33 cl', '1011', 'F1', 'G1', 0.9800, 0.21000, 24, 'Case of 24', 1824.000, '2027-01-10 21:00:00+00', NULL, false, '2004180003705', 0.550, 'Dry, room temperature', true, NULL),
	(6, false, 'P1012', 'Dry orchard cider, 50 cl', '1012', 'F1', 'G1', 1.4100, 0.21000, 20, 'Case of 20', 320.000, '2027-01-10 21:00:00+00', NULL, false, '2004180004078', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1013', 'Pear cider, 33 cl', '1013', 'F1', 'G1', 1.0800, 0.21000, 24, 'Case of 24', 3168.000, '2027-01-10 21:00:00+00', NULL, false, '2004180004443', 0.550, 'Dry, room temperature', false, NULL),
	(6, false, 'P1014', 'Pear cider, 50 cl', '1014', 'F1', 'G1', 1.5600, 0.21000, 20, 'Case of 20', 1600.000, '2027-01-10 21:00:00+00', NULL, false, '2004180004818', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1015', 'Spiced winter ale, 33 cl', '1015', 'F1', 'G1', 1.4200, 0.21000, 24, 'Case of 24', 96.000, '2027-01-10 21:00:00+00', NULL, false, '2004180005181', 0.550, 'Dry, room temperature', true, NULL),
	(6, false, 'P1016', 'Spiced winter ale, 50 cl', '1016', 'F1', 'G1', 2.0400, 0.21000, 20, 'Case of 20', 240.000, '2027-01-10 21:00:00+00', NULL, false, '2004180005556', 0.860, 'Dry, room temperature', true, NULL),
	(6, false, 'P1017', 'House red, 75 cl', '1017', 'F1', 'G2', 3.9000, 0.21000, 6, 'Case of 6', 612.000, '2027-01-10 21:00:00+00', NULL, true, '2004180005921', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1018', 'House red, 1.5 l magnum', '1018', 'F1', 'G2', 8.1900, 0.21000, 3, 'Case of 3', 135.000, '2027-01-10 21:00:00+00', '10 + 2', false, '2004180006294', 2.500, 'Dry, room temperature', true, NULL),
	(6, false, 'P1019', 'Crianza reserve, 75 cl', '1019', 'F1', 'G2', 7.7000, 0.21000, 6, 'Case of 6', 798.000, '2027-01-10 21:00:00+00', NULL, false, '2004180006669', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1020', 'Crianza reserve, 1.5 l magnum', '1020', 'F1', 'G2', 16.1700, 0.21000, 3, 'Case of 3', 387.000, '2027-01-10 21:00:00+00', NULL, false, '2004180007031', 2.500, 'Dry, room temperature', true, NULL),
	(6, false, 'P1021', 'Albariño white, 75 cl', '1021', 'F1', 'G2', 6.8500, 0.21000, 6, 'Case of 6', 258.000, '2027-01-10 21:00:00+00', NULL, false, '2004180007406', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1022', 'Albariño white, 1.5 l magnum', '1022', 'F1', 'G2', 14.3800, 0.21000, 3, 'Case of 3', 252.000, '2027-01-10 21:00:00+00', NULL, false, '2004180007772', 2.500, 'Dry, room temperature', true, NULL),
	(6, false, 'P1023', 'Garnacha rosé, 75 cl', '1023', 'F1', 'G2', 4.6000, 0.21000, 6, 'Case of 6', 750.000, '2027-01-10 21:00:00+00', NULL, false, '2004180008144', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1024', 'Garnacha rosé, 1.5 l magnum', '1024', 'F1', 'G2', 9.6600, 0.21000, 3, 'Case of 3', 297.000, '2027-01-10 21:00:00+00', NULL, false, '2004180008519', 2.500, 'Dry, room temperature', true, NULL),
	(6, false, 'P1025', 'Brut cava, 75 cl', '1025', 'F1', 'G2', 6.2000, 0.21000, 6, 'Case of 6', 360.000, '2027-01-10 21:00:00+00', NULL, false, '2004180008885', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1026', 'Brut cava, 1.5 l magnum', '1026', 'F1', 'G2', 13.0200, 0.21000, 3, 'Case of 3', 348.000, '2027-01-10 21:00:00+00', NULL, false, '2004180009257', 2.500, 'Dry, room temperature', true, NULL),
	(6, false, 'P1027', 'Red vermouth, 75 cl', '1027', 'F1', 'G2', 7.1500, 0.21000, 6, 'Case of 6', 186.000, '2027-01-10 21:00:00+00', NULL, false, '2004180009622', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1028', 'Red vermouth, 1.5 l magnum', '1028', 'F1', 'G2', 15.0200, 0.21000, 3, 'Case of 3', 342.000, '2027-01-10 21:00:00+00', NULL, false, '2004180009998', 2.500, 'Dry, room temperature', true, NULL),
	(6, false, 'P1029', 'Sangría blend, 75 cl', '1029', 'F1', 'G2', 2.9500, 0.21000, 6, 'Case of 6', 516.000, '2027-01-10 21:00:00+00', NULL, false, '2004180010369', 1.250, 'Dry, room temperature', true, NULL),
	(6, false, 'P1030', 'Sangría blend, 1.5 l magnum', '1030', 'F1', 'G2', 6.2000, 0.21000, 3, 'Case of 3', 354.000, '2027-01-10 21:00:00+00', NULL, false, '2004180010734', 2.500, 'Dry, room temperature', true, NULL),
	(14, false, 'P1001', 'Harbour lager, 33 cl', '1001', 'F1', 'G1', 0.7500, 0.21000, 24, 'Case of 24', 2037.000, '2027-01-11 08:00:11.135+00', '5 + 1', false, '2004180000001', 0.550, 'Dry, room temperature', true, NULL);
INSERT INTO public.catalogue_productgroup (version, deleted, id, name) VALUES
	(4, false, 'G1', 'Beer and cider'),
	(4, false, 'G3', 'Soft drinks'),
	(4, false, 'G2', 'Wine'),
	(4, false, 'G5', 'Milk and cream'),
	(4, false, 'G4', 'Cheese'),
	(4, false, 'G12', 'Dry goods and snacks'),
	(4, false, 'G8', 'Bread and pastry'),
	(4, false, 'G7', 'Cured meats'),
	(4, false, 'G13', 'Returnables'),
	(4, false, 'G10', 'Ice cream'),
	(4, false, 'G9', 'Seafood'),
	(4, false, 'G11', 'Fruit and vegetables'),
	(4, false, 'G6', 'Preserves');
INSERT INTO public.catalogue_rate (version, deleted, row_id, price_list_id, product_id, price) VALUES
	(7, false, 1, 'PL1', 'P1010', 1.0000),
	(7, false, 2, 'PL1', 'P1011', 0.9400),
	(7, false, 3, 'PL3', 'P1005', 0.9500),
	(7, false, 4, 'PL3', 'P1003', 0.9900),
	(7, false, 5, 'PL3', 'P1027', 6.4400),
	(7, false, 6, 'PL2', 'P1012', 1.3100),
	(7, false, 7, 'PL2', 'P1025', 5.7700),
	(7, false, 8, 'PL1', 'P1004', 1.5200),
	(7, false, 9, 'PL3', 'P1024', 8.6900),
	(7, false, 10, 'PL1', 'P1026', 12.5000),
	(7, false, 11, 'PL3', 'P1014', 1.4000),
	(7, false, 12, 'PL1', 'P1002', 1.0400),
	(7, false, 13, 'PL1', 'P1009', 0.6900),
	(7, false, 14, 'PL3', 'P1019', 6.9300),
	(7, false, 15, 'PL3', 'P1007', 1.2200),
	(7, false, 16, 'PL3', 'P1008', 1.7500),
	(7, false, 17, 'PL1', 'P1025', 5.9500),
	(7, false, 18, 'PL1', 'P1028', 14.4200),
	(7, false, 19, 'PL2', 'P1021', 6.3700),
	(7, false, 20, 'PL3', 'P1002', 0.9700),
	(7, false, 21, 'PL2', 'P1029', 2.7400),
	(7, false, 22, 'PL2', 'P1026', 12.1100),
	(7, false, 23, 'PL3', 'P1018', 7.3700),
	(7, false, 24, 'PL1', 'P1007', 1.3000),
	(7, false, 25, 'PL2', 'P1022', 13.3700);
INSERT INTO public.customers_customer (version, deleted, id, name, code, town, postal_address, tax_id, phone, email, lat, lng, open_hours, route_id, erp_seller_code, visit_day, frequency_weeks, anchor_date, visit_order, credit_limit, last_sale_date, legal_name, payment_terms, delivery_notes, price_list_id, seller_code, assigned_version, assigned_price_list_id, price_list_version) VALUES
	(8, false, 'C2002', 'Café Aurora', 'C-2002', 'Port Ellery', '50 Calle Mayor', 'B-3884159', '555 0102', 'orders@cafeaurora.example', 43.40201, -3.89375, '7.30-18.00', 'S01-R1', 'S01', 1, 1, '2024-09-23', 2, 4000.00, '2025-12-03', 'Café Aurora Ltd', '30 days', 'Cellar hatch on the left. Ask for the key at the bar.', NULL, 'S01', 8, '', 8),
	(8, false, 'C2001', 'Blue Door Grill', 'C-2001', 'Port Ellery', '93 Harbour Parade', 'B-6696488', '555 0101', 'orders@bluedoorgrill.example', 43.41167, -3.8905, '07:30-01:00', 'S01-R1', 'S01', 1, 1, '2024-09-23', 1, 6000.00, '2026-11-27', 'Blue Door Grill Ltd', '15 days', 'Cellar hatch on the left. Ask for the key at the bar.', 'PL3', 'S01', 8, 'PL3', 8);
INSERT INTO public.customers_remark (version, deleted, row_id, id, customer_code, customer_name, seller_code, sync_version, date, created_at, status, rejection_reason, text, updated_at, customer_id) VALUES
	(13, false, 1, '28dedee5-14c6-4af8-9f11-1a3a015df8cb', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Accepted', '', 'Ask for Rosa at the back door.', '2027-01-11 07:30:00+00', 'C2001');
INSERT INTO public.customers_route (version, deleted, id, name, seller_code) VALUES
	(2, false, 'S01-R1', 'North Coast', 'S01'),
	(2, false, 'S01-R2', 'Upland Villages', 'S01');
INSERT INTO public.customers_visit (version, deleted, row_id, id, customer_code, customer_name, seller_code, sync_version, date, created_at, status, rejection_reason, outcome, reason, updated_at, customer_id) VALUES
	(13, false, 1, '386f1942-2478-47b1-8a27-28bec9a6efdf', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Accepted', '', 'noSale', 'Closed', '2027-01-11 07:30:00+00', 'C2001');
INSERT INTO public.erp_exchangerun (id, status, started_at, finished_at, error, received_count, changed_count, deleted_count, error_count, table_counts) VALUES
	(1, 'succeeded', '2027-01-11 08:00:05.843188+00', '2027-01-11 08:00:06.694981+00', '', 139, 139, 0, 0, '{"debts": {"changed": 6, "received": 6}, "rates": {"changed": 25, "received": 25}, "routes": {"changed": 2, "received": 2}, "sellers": {"changed": 1, "received": 1}, "families": {"changed": 7, "received": 7}, "products": {"changed": 30, "received": 30}, "customers": {"changed": 2, "received": 2}, "priceLists": {"changed": 3, "received": 3}, "saleHistory": {"changed": 10, "received": 10}, "invoiceLines": {"changed": 40, "received": 40}, "productGroups": {"changed": 13, "received": 13}}'),
	(2, 'succeeded', '2027-01-11 08:00:08.567996+00', '2027-01-11 08:00:08.825911+00', '', 7, 7, 0, 0, '{"debts": {"changed": 1, "received": 1}, "results": {"changed": 5, "received": 5}, "products": {"changed": 1, "received": 1}}');
INSERT INTO public.erp_filecopy (id, kind, product_id, erp_version, copied_version, attempt_count, next_attempt_at, last_error) VALUES
	(1, 'photo', 'P1001', '1f37a', '', 0, '1970-01-01 00:00:00+00', ''),
	(2, 'photo', 'P1002', '1f37a', '', 0, '1970-01-01 00:00:00+00', ''),
	(3, 'photo', 'P1003', '1f37b', '', 0, '1970-01-01 00:00:00+00', ''),
	(4, 'photo', 'P1004', '1f37b', '', 0, '1970-01-01 00:00:00+00', ''),
	(5, 'photo', 'P1005', '1f37a', '', 0, '1970-01-01 00:00:00+00', ''),
	(6, 'photo', 'P1006', '1f37a', '', 0, '1970-01-01 00:00:00+00', ''),
	(7, 'photo', 'P1007', '1f37b', '', 0, '1970-01-01 00:00:00+00', ''),
	(8, 'photo', 'P1008', '1f37b', '', 0, '1970-01-01 00:00:00+00', ''),
	(9, 'photo', 'P1009', '1f37a', '', 0, '1970-01-01 00:00:00+00', ''),
	(10, 'photo', 'P1010', '1f37a', '', 0, '1970-01-01 00:00:00+00', ''),
	(11, 'photo', 'P1011', '1f34f', '', 0, '1970-01-01 00:00:00+00', ''),
	(12, 'photo', 'P1012', '1f34f', '', 0, '1970-01-01 00:00:00+00', ''),
	(13, 'photo', 'P1013', '1f350', '', 0, '1970-01-01 00:00:00+00', ''),
	(14, 'photo', 'P1014', '1f350', '', 0, '1970-01-01 00:00:00+00', ''),
	(15, 'photo', 'P1015', '1f37b', '', 0, '1970-01-01 00:00:00+00', ''),
	(16, 'photo', 'P1016', '1f37b', '', 0, '1970-01-01 00:00:00+00', ''),
	(17, 'photo', 'P1017', '1f377', '', 0, '1970-01-01 00:00:00+00', ''),
	(18, 'photo', 'P1018', '1f377', '', 0, '1970-01-01 00:00:00+00', ''),
	(19, 'photo', 'P1019', '1f377', '', 0, '1970-01-01 00:00:00+00', ''),
	(20, 'photo', 'P1020', '1f377', '', 0, '1970-01-01 00:00:00+00', ''),
	(21, 'photo', 'P1021', '1f942', '', 0, '1970-01-01 00:00:00+00', ''),
	(22, 'photo', 'P1022', '1f942', '', 0, '1970-01-01 00:00:00+00', ''),
	(23, 'photo', 'P1023', '1f347', '', 0, '1970-01-01 00:00:00+00', ''),
	(24, 'photo', 'P1024', '1f347', '', 0, '1970-01-01 00:00:00+00', ''),
	(25, 'photo', 'P1025', '1f37e', '', 0, '1970-01-01 00:00:00+00', ''),
	(26, 'photo', 'P1026', '1f37e', '', 0, '1970-01-01 00:00:00+00', ''),
	(27, 'photo', 'P1027', '1f378', '', 0, '1970-01-01 00:00:00+00', ''),
	(28, 'photo', 'P1028', '1f378', '', 0, '1970-01-01 00:00:00+00', ''),
	(29, 'photo', 'P1029', '1f379', '', 0, '1970-01-01 00:00:00+00', ''),
	(30, 'photo', 'P1030', '1f379', '', 0, '1970-01-01 00:00:00+00', ''),
	(31, 'catalogue', '', '1', '', 0, '2027-01-11 08:00:06.669629+00', '');
INSERT INTO public.erp_linkstate (id, connector_name, cursor, is_full_import_requested, import_failing_since, import_error, delivery_failing_since, delivery_error, failure_notified_at) VALUES
	(1, 'http', '498ca50a-a50a-45dc-b68e-84af9e691576:8', false, NULL, '', NULL, '', NULL);
INSERT INTO public.erp_outboxentry (id, kind, record_id, sync_version, data, state, created_at, attempt_count, next_attempt_at, last_error, delivered_at) VALUES
	(1, 'order', '1696927e-be5f-4449-bb2a-0568d08b0e30', 1, '{"id": "1696927e-be5f-4449-bb2a-0568d08b0e30", "date": "2027-01-11", "lines": [{"id": "84532b80-be52-464d-bb40-99e5e986f58e", "qty": "3.000", "note": "", "unit": "unit", "price": "10.0000", "promo": null, "taxRate": "0.10000", "productId": "P1001", "productCode": "1001", "productName": "Harbour lager, 33 cl", "discountType": "pct", "unitsPerPack": 6, "discountValue": "10.0000"}], "comment": "Accepted order", "totalNet": "27.00", "totalTax": "2.70", "createdAt": "2027-01-11T07:30:00.000Z", "customerId": "C2001", "resolution": null, "sellerCode": "S01", "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill", "deliveryDate": "2027-01-12", "deliveryNote": ""}', 'answered', '2027-01-11 08:00:07.928366+00', 1, '2027-01-11 08:00:07.928382+00', '', '2027-01-11 08:00:08.446493+00'),
	(2, 'receipt', '0f350041-7cf8-48ba-9cb9-e3f6cac2ca76', 1, '{"id": "0f350041-7cf8-48ba-9cb9-e3f6cac2ca76", "date": "2027-01-11", "total": "10.00", "payments": [{"amount": "10.00", "method": "cheque", "reference": "000123"}], "createdAt": "2027-01-11T07:30:00.000Z", "customerId": "C2001", "resolution": null, "sellerCode": "S01", "allocations": [{"amount": "10.00", "debtId": "C2001-d1", "invoiceNo": "INV-30001"}], "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill", "resolutionNote": ""}', 'answered', '2027-01-11 08:00:07.945852+00', 1, '2027-01-11 08:00:07.945867+00', '', '2027-01-11 08:00:08.467821+00'),
	(3, 'remark', '28dedee5-14c6-4af8-9f11-1a3a015df8cb', 1, '{"id": "28dedee5-14c6-4af8-9f11-1a3a015df8cb", "date": "2027-01-11", "text": "Ask for Rosa at the back door.", "deleted": false, "createdAt": "2027-01-11T07:30:00.000Z", "updatedAt": "2027-01-11T07:30:00.000Z", "customerId": "C2001", "sellerCode": "S01", "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill"}', 'answered', '2027-01-11 08:00:07.955134+00', 1, '2027-01-11 08:00:07.955147+00', '', '2027-01-11 08:00:08.485769+00'),
	(4, 'incident', '364c8d7a-699a-48b1-804a-fcc306263d3d', 1, '{"id": "364c8d7a-699a-48b1-804a-fcc306263d3d", "date": "2027-01-11", "note": "Two tins were dented.", "orderId": null, "soldQty": "6.000", "createdAt": "2027-01-11T07:30:00.000Z", "productId": "P1001", "promoDiff": "0.00", "amountDiff": "-20.00", "customerId": "C2001", "resolution": null, "sellerCode": "S01", "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill", "deliveredQty": "4.000", "discountDiff": "0.00"}', 'answered', '2027-01-11 08:00:07.963858+00', 1, '2027-01-11 08:00:07.96387+00', '', '2027-01-11 08:00:08.517965+00'),
	(5, 'visit', '386f1942-2478-47b1-8a27-28bec9a6efdf', 1, '{"id": "386f1942-2478-47b1-8a27-28bec9a6efdf", "date": "2027-01-11", "reason": "Closed", "deleted": false, "outcome": "noSale", "createdAt": "2027-01-11T07:30:00.000Z", "updatedAt": "2027-01-11T07:30:00.000Z", "customerId": "C2001", "sellerCode": "S01", "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill"}', 'answered', '2027-01-11 08:00:07.976995+00', 1, '2027-01-11 08:00:07.97701+00', '', '2027-01-11 08:00:08.544681+00'),
	(6, 'order', '1ab24c5d-64c4-46f3-b4a4-7b92e3446dde', 1, '{"id": "1ab24c5d-64c4-46f3-b4a4-7b92e3446dde", "date": "2027-01-11", "lines": [{"id": "9e0bf29c-401e-4fc7-9d0e-7bfe567a7fff", "qty": "3.000", "note": "", "unit": "unit", "price": "10.0000", "promo": null, "taxRate": "0.10000", "productId": "P1001", "productCode": "1001", "productName": "Harbour lager, 33 cl", "discountType": "pct", "unitsPerPack": 6, "discountValue": "10.0000"}], "comment": "Queued order", "totalNet": "27.00", "totalTax": "2.70", "createdAt": "2027-01-11T07:30:00.000Z", "customerId": "C2001", "resolution": null, "sellerCode": "S01", "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill", "deliveryDate": "2027-01-12", "deliveryNote": ""}', 'pending', '2027-01-11 08:00:08.740794+00', 0, '2027-01-11 08:00:08.740805+00', '', NULL),
	(7, 'receipt', '270bc497-4122-454b-b27d-6d4a8a010136', 1, '{"id": "270bc497-4122-454b-b27d-6d4a8a010136", "date": "2027-01-11", "total": "5.00", "payments": [{"amount": "5.00", "method": "cheque", "reference": "000123"}], "createdAt": "2027-01-11T07:30:00.000Z", "customerId": "C2001", "resolution": null, "sellerCode": "S01", "allocations": [{"amount": "5.00", "debtId": "C2001-d1", "invoiceNo": "INV-30001"}], "syncVersion": 1, "customerCode": "C-2001", "customerName": "Blue Door Grill", "resolutionNote": ""}', 'pending', '2027-01-11 08:00:08.757953+00', 0, '2027-01-11 08:00:08.757965+00', '', NULL);
INSERT INTO public.erp_storedresult (id, kind, record_id, sync_version, status, reason, erp_number, erp_total, is_invoiced) VALUES
	(1, 'order', '1696927e-be5f-4449-bb2a-0568d08b0e30', 1, 'Accepted', '', 'SO-50001', 29.70, false),
	(2, 'receipt', '0f350041-7cf8-48ba-9cb9-e3f6cac2ca76', 1, 'Accepted', '', 'RC-70002', NULL, false),
	(3, 'remark', '28dedee5-14c6-4af8-9f11-1a3a015df8cb', 1, 'Accepted', '', '', NULL, false),
	(4, 'incident', '364c8d7a-699a-48b1-804a-fcc306263d3d', 1, 'Accepted', '', '', NULL, false),
	(5, 'visit', '386f1942-2478-47b1-8a27-28bec9a6efdf', 1, 'Accepted', '', '', NULL, false);
INSERT INTO public.receivables_debt (version, deleted, row_id, id, invoice_no, issue_date, due_date, amount, paid, posted_receipt_ids, customer_id) VALUES
	(9, false, 1, 'C2002-d3', 'INV-30006', '2026-12-30', '2027-01-29', 536.58, 0.00, '{}', 'C2002'),
	(9, false, 2, 'C2001-d2', 'INV-30002', '2026-12-07', '2027-01-06', 536.20, 0.00, '{}', 'C2001'),
	(9, false, 3, 'C2001-d3', 'INV-30003', '2026-12-24', '2027-01-23', 433.63, 0.00, '{}', 'C2001'),
	(9, false, 4, 'C2002-d1', 'INV-30004', '2026-12-16', '2027-01-15', 540.25, 0.00, '{}', 'C2002'),
	(9, false, 5, 'C2002-d2', 'INV-30005', '2026-12-22', '2027-01-21', 587.18, 0.00, '{}', 'C2002'),
	(16, false, 6, 'C2001-d1', 'INV-30001', '2026-12-29', '2027-01-28', 550.38, 10.00, '{0f350041-7cf8-48ba-9cb9-e3f6cac2ca76}', 'C2001');
INSERT INTO public.receivables_invoiceline (version, deleted, row_id, id, invoice_no, product_id, description, qty, price, net, tax, customer_id) VALUES
	(10, false, 1, 'C2002-l6', 'INV-30004', 'P1015', 'Spiced winter ale, 33 cl', 24.000, 1.4200, 34.08, 7.16, 'C2002'),
	(10, false, 2, 'C2001-l8', 'INV-30002', 'P1021', 'Albariño white, 75 cl', 8.000, 6.8500, 54.80, 11.51, 'C2001'),
	(10, false, 3, 'C2002-l7', 'INV-30004', 'P1018', 'House red, 1.5 l magnum', 10.000, 8.1900, 73.71, 15.48, 'C2002'),
	(10, false, 4, 'C2001-l4', 'INV-30001', 'P1020', 'Crianza reserve, 1.5 l magnum', 3.000, 16.1700, 48.51, 10.19, 'C2001'),
	(10, false, 5, 'C2002-l3', 'INV-30004', 'P1029', 'Sangría blend, 75 cl', 18.000, 2.9500, 53.10, 11.15, 'C2002'),
	(10, false, 6, 'C2002-l17', 'INV-30006', 'P1024', 'Garnacha rosé, 1.5 l magnum', 5.000, 9.6600, 38.64, 8.11, 'C2002'),
	(10, false, 7, 'C2001-l19', 'INV-30003', 'P1010', 'Alcohol-free lager, 50 cl', 80.000, 1.0400, 53.04, 11.14, 'C2001'),
	(10, false, 8, 'C2001-l12', 'INV-30002', 'P1015', 'Spiced winter ale, 33 cl', 24.000, 1.4200, 32.38, 6.80, 'C2001'),
	(10, false, 9, 'C2002-l12', 'INV-30005', 'P1021', 'Albariño white, 75 cl', 9.000, 6.8500, 54.80, 11.51, 'C2002'),
	(10, false, 10, 'C2002-l9', 'INV-30005', 'P1006', 'Kölsch-style blonde, 50 cl', 40.000, 1.5100, 54.36, 11.42, 'C2002'),
	(10, false, 11, 'C2001-l15', 'INV-30003', 'P1028', 'Red vermouth, 1.5 l magnum', 5.000, 15.0200, 60.08, 12.62, 'C2001'),
	(10, false, 12, 'C2002-l4', 'INV-30004', 'P1030', 'Sangría blend, 1.5 l magnum', 13.000, 6.2000, 80.60, 16.93, 'C2002'),
	(10, false, 13, 'C2002-l1', 'INV-30004', 'P1020', 'Crianza reserve, 1.5 l magnum', 3.000, 16.1700, 48.51, 10.19, 'C2002'),
	(10, false, 14, 'C2001-l6', 'INV-30001', 'P1029', 'Sangría blend, 75 cl', 30.000, 2.9500, 84.07, 17.65, 'C2001'),
	(10, false, 15, 'C2002-l11', 'INV-30005', 'P1018', 'House red, 1.5 l magnum', 10.000, 8.1900, 62.65, 13.16, 'C2002'),
	(10, false, 16, 'C2001-l3', 'INV-30001', 'P1015', 'Spiced winter ale, 33 cl', 24.000, 1.4200, 34.08, 7.16, 'C2001'),
	(10, false, 17, 'C2001-l2', 'INV-30001', 'P1021', 'Albariño white, 75 cl', 11.000, 6.8500, 75.35, 15.82, 'C2001'),
	(10, false, 18, 'C2002-l13', 'INV-30005', 'P1010', 'Alcohol-free lager, 50 cl', 60.000, 1.0400, 59.28, 12.45, 'C2002'),
	(10, false, 19, 'C2002-l18', 'INV-30006', 'P1014', 'Pear cider, 50 cl', 60.000, 1.5600, 93.60, 19.66, 'C2002'),
	(10, false, 20, 'C2001-l14', 'INV-30002', 'P1006', 'Kölsch-style blonde, 50 cl', 20.000, 1.5100, 30.20, 6.34, 'C2001'),
	(10, false, 21, 'C2001-l13', 'INV-30002', 'P1004', 'Amber ale, 50 cl', 60.000, 1.5800, 90.06, 18.91, 'C2001'),
	(10, false, 22, 'C2002-l20', 'INV-30006', 'P1010', 'Alcohol-free lager, 50 cl', 80.000, 1.0400, 83.20, 17.47, 'C2002'),
	(10, false, 23, 'C2002-l2', 'INV-30004', 'P1011', 'Dry orchard cider, 33 cl', 96.000, 0.9800, 94.08, 19.76, 'C2002'),
	(10, false, 24, 'C2002-l10', 'INV-30005', 'P1030', 'Sangría blend, 1.5 l magnum', 16.000, 6.2000, 99.20, 20.83, 'C2002'),
	(10, false, 25, 'C2001-l11', 'INV-30002', 'P1025', 'Brut cava, 75 cl', 13.000, 6.2000, 80.60, 16.93, 'C2001'),
	(10, false, 26, 'C2002-l19', 'INV-30006', 'P1002', 'Harbour lager, 50 cl', 80.000, 1.0800, 64.80, 13.61, 'C2002'),
	(10, false, 27, 'C2002-l8', 'INV-30005', 'P1025', 'Brut cava, 75 cl', 12.000, 6.2000, 74.40, 15.62, 'C2002'),
	(10, false, 28, 'C2001-l10', 'INV-30002', 'P1001', 'Harbour lager, 33 cl', 120.000, 0.7500, 90.00, 18.90, 'C2001'),
	(10, false, 29, 'C2001-l17', 'INV-30003', 'P1017', 'House red, 75 cl', 18.000, 3.9000, 70.20, 14.74, 'C2001'),
	(10, false, 30, 'C2001-l5', 'INV-30001', 'P1017', 'House red, 75 cl', 12.000, 3.9000, 42.12, 8.85, 'C2001'),
	(10, false, 31, 'C2001-l18', 'INV-30003', 'P1020', 'Crianza reserve, 1.5 l magnum', 3.000, 16.1700, 48.51, 10.19, 'C2001'),
	(10, false, 32, 'C2001-l1', 'INV-30001', 'P1025', 'Brut cava, 75 cl', 13.000, 6.2000, 80.60, 16.93, 'C2001'),
	(10, false, 33, 'C2002-l5', 'INV-30004', 'P1014', 'Pear cider, 50 cl', 40.000, 1.5600, 62.40, 13.10, 'C2002'),
	(10, false, 34, 'C2001-l20', 'INV-30003', 'P1016', 'Spiced winter ale, 50 cl', 40.000, 2.0400, 73.44, 15.42, 'C2001'),
	(10, false, 35, 'C2001-l7', 'INV-30001', 'P1028', 'Red vermouth, 1.5 l magnum', 6.000, 15.0200, 90.12, 18.93, 'C2001'),
	(10, false, 36, 'C2002-l16', 'INV-30006', 'P1018', 'House red, 1.5 l magnum', 12.000, 8.1900, 93.37, 19.61, 'C2002'),
	(10, false, 37, 'C2001-l9', 'INV-30002', 'P1026', 'Brut cava, 1.5 l magnum', 5.000, 13.0200, 65.10, 13.67, 'C2001'),
	(10, false, 38, 'C2002-l15', 'INV-30006', 'P1008', 'Session IPA, 50 cl', 40.000, 1.9400, 69.84, 14.67, 'C2002'),
	(10, false, 39, 'C2002-l14', 'INV-30005', 'P1004', 'Amber ale, 50 cl', 60.000, 1.5800, 80.58, 16.92, 'C2002'),
	(10, false, 40, 'C2001-l16', 'INV-30003', 'P1029', 'Sangría blend, 75 cl', 18.000, 2.9500, 53.10, 11.15, 'C2001');
INSERT INTO public.receivables_receipt (version, deleted, row_id, id, customer_code, customer_name, seller_code, sync_version, date, created_at, status, rejection_reason, total, resolution, resolution_note, erp_number, customer_id) VALUES
	(13, false, 1, '0f350041-7cf8-48ba-9cb9-e3f6cac2ca76', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Accepted', '', 10.00, NULL, '', 'RC-70002', 'C2001'),
	(16, false, 2, '270bc497-4122-454b-b27d-6d4a8a010136', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Sent', '', 5.00, NULL, '', '', 'C2001');
INSERT INTO public.receivables_receiptallocation (id, debt_id, invoice_no, amount, receipt_id) VALUES
	(1, 'C2001-d1', 'INV-30001', 10.00, 1),
	(2, 'C2001-d1', 'INV-30001', 5.00, 2);
INSERT INTO public.receivables_receiptpayment (id, method, amount, reference, receipt_id) VALUES
	(1, 'cheque', 10.00, '000123', 1),
	(2, 'cheque', 5.00, '000123', 2);
INSERT INTO public.revisions_revision (id, token, created_at) VALUES
	(1, '6cb8b87e-c286-4661-af4a-44bf2c17f05b', '2027-01-11 08:00:06.031658+00'),
	(2, '4301e15e-3d31-41cc-bfc7-8814a5d67d2f', '2027-01-11 08:00:06.102774+00'),
	(3, '89be8a5d-0795-4ef8-aa2b-b8e439dc76a0', '2027-01-11 08:00:06.149627+00'),
	(4, 'f43505a2-cdf0-435f-b14b-5c0130620fa8', '2027-01-11 08:00:06.181209+00'),
	(5, 'aefa49ae-75ab-44cd-a039-38d2e7162763', '2027-01-11 08:00:06.219401+00'),
	(6, '70c4c0ad-7829-478d-8bb4-c1990a800e83', '2027-01-11 08:00:06.24564+00'),
	(7, 'ba574274-5e21-4a16-90b2-9c79513f3528', '2027-01-11 08:00:06.303893+00'),
	(8, '6872ea13-dab2-4bdd-a319-3c591b5c111b', '2027-01-11 08:00:06.350128+00'),
	(9, '46a0494e-9bdb-44cb-8ea2-6a72306aac6e', '2027-01-11 08:00:06.394502+00'),
	(10, '3a7e6a0d-d8dc-480a-ac7b-616f9f9c65b2', '2027-01-11 08:00:06.442528+00'),
	(11, '7da5b5d5-74ba-4597-8592-d805f04f6ccb', '2027-01-11 08:00:06.524413+00'),
	(12, '9098ba54-f782-485b-bfcb-3feed8e751c8', '2027-01-11 08:00:07.90979+00'),
	(13, '63a198d7-a081-4c26-95f7-9b1e68bf27ef', '2027-01-11 08:00:08.621618+00'),
	(14, '84b2332d-d318-48e1-8813-cb2612941071', '2027-01-11 08:00:08.719238+00'),
	(15, '38930585-3b0b-4e99-8342-c2eb81847def', '2027-01-11 08:00:08.760881+00'),
	(16, '828321b9-af06-490b-ab54-0e594daef366', '2027-01-11 08:00:08.731787+00');
INSERT INTO public.sales_incident (version, deleted, row_id, id, customer_code, customer_name, seller_code, sync_version, date, created_at, status, rejection_reason, order_id, product_id, sold_qty, delivered_qty, amount_diff, promo_diff, discount_diff, note, resolution, is_open, customer_id) VALUES
	(13, false, 1, '364c8d7a-699a-48b1-804a-fcc306263d3d', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Accepted', '', NULL, 'P1001', 6.000, 4.000, -20.00, 0.00, 0.00, 'Two tins were dented.', NULL, true, 'C2001');
INSERT INTO public.sales_order (version, deleted, row_id, id, customer_code, customer_name, seller_code, sync_version, date, created_at, status, rejection_reason, delivery_date, comment, delivery_note, total_net, total_tax, resolution, erp_number, erp_total, is_invoiced, customer_id) VALUES
	(13, false, 1, '1696927e-be5f-4449-bb2a-0568d08b0e30', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Accepted', '', '2027-01-12', 'Accepted order', '', 27.00, 2.70, NULL, 'SO-50001', 29.70, false, 'C2001'),
	(16, false, 2, '1ab24c5d-64c4-46f3-b4a4-7b92e3446dde', 'C-2001', 'Blue Door Grill', 'S01', 1, '2027-01-11', '2027-01-11 07:30:00+00', 'Sent', '', '2027-01-12', 'Queued order', '', 27.00, 2.70, NULL, '', NULL, false, 'C2001');
INSERT INTO public.sales_orderline (row_id, id, product_id, product_code, product_name, qty, unit, units_per_pack, price, discount_type, discount_value, tax_rate, promo, note, order_id) VALUES
	(1, '84532b80-be52-464d-bb40-99e5e986f58e', 'P1001', '1001', 'Harbour lager, 33 cl', 3.000, 'unit', 6, 10.0000, 'pct', 10.0000, 0.10000, NULL, '', 1),
	(2, '9e0bf29c-401e-4fc7-9d0e-7bfe567a7fff', 'P1001', '1001', 'Harbour lager, 33 cl', 3.000, 'unit', 6, 10.0000, 'pct', 10.0000, 0.10000, NULL, '', 2);
INSERT INTO public.sales_salehistory (version, deleted, row_id, id, product_id, date, kind, qty, net, tax, discount, promo_amount, customer_id) VALUES
	(11, false, 1, 'C2001-s5', 'P1030', '2026-11-27', 'packaging', 8.000, 49.60, 10.42, 0.00, 0.00, 'C2001'),
	(11, false, 2, 'C2002-s2', 'P1029', '2025-12-03', 'sale', 30.000, 70.80, 14.87, 0.00, 17.70, 'C2002'),
	(11, false, 3, 'C2001-s1', 'P1029', '2026-11-27', 'sale', 12.000, 31.86, 6.69, 3.54, 0.00, 'C2001'),
	(11, false, 4, 'C2002-s5', 'P1017', '2025-12-03', 'sale', 18.000, 63.18, 13.27, 7.02, 0.00, 'C2002'),
	(11, false, 5, 'C2002-s1', 'P1022', '2025-12-03', 'sale', 5.000, 48.89, 10.27, 8.63, 14.38, 'C2002'),
	(11, false, 6, 'C2002-s4', 'P1012', '2025-12-03', 'sale', 60.000, 84.60, 17.77, 0.00, 0.00, 'C2002'),
	(11, false, 7, 'C2001-s2', 'P1020', '2026-11-27', 'sale', 4.000, 64.68, 13.58, 0.00, 0.00, 'C2001'),
	(11, false, 8, 'C2002-s3', 'P1004', '2025-12-03', 'sale', 40.000, 63.20, 13.27, 0.00, 0.00, 'C2002'),
	(11, false, 9, 'C2001-s3', 'P1005', '2026-11-27', 'sale', 24.000, 25.20, 5.29, 0.00, 0.00, 'C2001'),
	(11, false, 10, 'C2001-s4', 'P1015', '2026-11-27', 'sale', 24.000, 34.08, 7.16, 0.00, 0.00, 'C2001');
SELECT pg_catalog.setval('public.accounts_devicetoken_id_seq', 1, true);
SELECT pg_catalog.setval('public.accounts_user_groups_id_seq', 1, false);
SELECT pg_catalog.setval('public.accounts_user_user_permissions_id_seq', 1, false);
SELECT pg_catalog.setval('public.catalogue_rate_row_id_seq', 25, true);
SELECT pg_catalog.setval('public.customers_customerwarning_row_id_seq', 1, false);
SELECT pg_catalog.setval('public.customers_formerassignment_id_seq', 1, false);
SELECT pg_catalog.setval('public.customers_remark_row_id_seq', 1, true);
SELECT pg_catalog.setval('public.customers_visit_row_id_seq', 1, true);
SELECT pg_catalog.setval('public.erp_exchangerowerror_id_seq', 1, false);
SELECT pg_catalog.setval('public.erp_exchangerun_id_seq', 2, true);
SELECT pg_catalog.setval('public.erp_filecopy_id_seq', 32, true);
SELECT pg_catalog.setval('public.erp_heldrow_id_seq', 1, false);
SELECT pg_catalog.setval('public.erp_heldsnapshot_id_seq', 1, false);
SELECT pg_catalog.setval('public.erp_linkstate_id_seq', 1, false);
SELECT pg_catalog.setval('public.erp_outboxentry_id_seq', 7, true);
SELECT pg_catalog.setval('public.erp_storedresult_id_seq', 5, true);
SELECT pg_catalog.setval('public.receivables_debt_row_id_seq', 7, true);
SELECT pg_catalog.setval('public.receivables_invoiceline_row_id_seq', 40, true);
SELECT pg_catalog.setval('public.receivables_receipt_row_id_seq', 2, true);
SELECT pg_catalog.setval('public.receivables_receiptallocation_id_seq', 2, true);
SELECT pg_catalog.setval('public.receivables_receiptpayment_id_seq', 2, true);
SELECT pg_catalog.setval('public.revisions_revision_id_seq', 16, true);
SELECT pg_catalog.setval('public.sales_incident_row_id_seq', 1, true);
SELECT pg_catalog.setval('public.sales_order_row_id_seq', 2, true);
SELECT pg_catalog.setval('public.sales_orderline_row_id_seq', 2, true);
SELECT pg_catalog.setval('public.sales_salehistory_row_id_seq', 10, true);
