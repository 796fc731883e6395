PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
CREATE TABLE folders ( id TEXT PRIMARY KEY, name TEXT, caseless_name TEXT UNIQUE, created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL, deleted_at INTEGER ) STRICT;
INSERT INTO folders VALUES('afd45de6-077e-4795-8187-98fcb08b062f','घर','घर',1781524800000,1781524800000,NULL);
CREATE TABLE documents ( id TEXT PRIMARY KEY, name TEXT NOT NULL, type TEXT NOT NULL, folder_id TEXT REFERENCES folders, amount INTEGER, currency TEXT NOT NULL, primary_date TEXT, secondary_date TEXT, deadline_set_on TEXT, settled_at INTEGER, order_id TEXT, reference_no TEXT, party TEXT, contact_id TEXT, contact_name TEXT, created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL, deleted_at INTEGER, backup_state TEXT NOT NULL, note TEXT NOT NULL, search_text TEXT NOT NULL DEFAULT '', upcoming_on TEXT GENERATED ALWAYS AS ( CASE WHEN type = 'ticket' THEN primary_date WHEN secondary_date >= deadline_set_on THEN secondary_date END ) STORED , queued_at INTEGER, pinned_at INTEGER, needs_details_since INTEGER, unspaced_text TEXT NOT NULL DEFAULT '', sort_name TEXT, joined_words TEXT NOT NULL DEFAULT '', sort_date TEXT AS (coalesce(primary_date, '')), sort_amount INTEGER AS (coalesce(amount, -1)), field_times TEXT, carried_fields TEXT, backup_failure TEXT, copied_version INTEGER) STRICT;
INSERT INTO documents VALUES('1e3a5b78-11b6-4edb-878d-1eb483021c95','बिजली बिल','receipt_bill','afd45de6-077e-4795-8187-98fcb08b062f',125050,'INR','2026-06-01','2026-06-20','2026-06-15',NULL,NULL,NULL,'City Power',NULL,'Amma',1781524801000,1781524806000,NULL,'backed_up','Second floor',' बिजली बिल 
 city power 
 amma 
 घर 
 tax 
 second floor ',NULL,1781524805000,NULL,'बिजलीबिल
citypower
amma
घर
tax
secondfloor','बिजली बिल',' बिजलीबिल citypower secondfloor ','{"others":1781524801000,"saved":1781524804000,"note":1781524804000,"pinnedAt":1781524805000,"page:8cbeab60-4190-4aa3-835d-41ccd9cf5ba6:cover:1334111815":1781524806000}',NULL,NULL,1781524806000);
INSERT INTO documents VALUES('c4b4b827-323e-48ca-8bb0-a12fe629322c','Sale deed','receipt_bill',NULL,NULL,'INR',NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,1781524802000,1781524803000,NULL,'backed_up','',' sale deed ',NULL,NULL,NULL,'saledeed','sale deed',' saledeed ','{"others":1781524802000,"saved":1781524803000,"page:d18212f8-a6d1-47f0-83a4-57ac25b186c6":1781524803000,"page:d18212f8-a6d1-47f0-83a4-57ac25b186c6:position":1781524803000,"page:33a96d72-a362-4902-893e-1e243aa58ad5":1781524803000,"page:33a96d72-a362-4902-893e-1e243aa58ad5:position":1781524803000,"page:33a96d72-a362-4902-893e-1e243aa58ad5:cutFrom":1781524803000}',NULL,NULL,1781524803000);
CREATE TABLE pages ( id TEXT PRIMARY KEY, document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE, position INTEGER NOT NULL, file_name TEXT, width INTEGER NOT NULL, height INTEGER NOT NULL, bytes INTEGER NOT NULL, sha256 TEXT NOT NULL, remote_file_id TEXT, upload_session_url TEXT, uploaded_bytes INTEGER NOT NULL DEFAULT 0 , check_order INTEGER, covers TEXT, cut_from TEXT, upload_file_id TEXT, resends INTEGER NOT NULL DEFAULT 0, is_lost INTEGER NOT NULL DEFAULT 0) STRICT;
INSERT INTO pages VALUES('8cbeab60-4190-4aa3-835d-41ccd9cf5ba6','1e3a5b78-11b6-4edb-878d-1eb483021c95',0,'56ccf977-af69-426a-8072-7dbab4ca8059.jpg',1500,2000,44,'f6db6aa52e39c7703bced3caade45c56ca5c2e4a1f30c703375042b2db62aa75','pages/1e3a5b78-11b6-4edb-878d-1eb483021c95-06e4a113-4f7d-4419-8187-00b3abf71219/00000000-44-3.jpg',NULL,0,3,'[{"x":0.25,"y":0.5,"width":0.5,"height":0.125}]',NULL,NULL,0,0);
INSERT INTO pages VALUES('a335f2fe-835e-44fa-8058-437c493b35d0','1e3a5b78-11b6-4edb-878d-1eb483021c95',1,'df6a83b7-b034-49b0-887c-6e29dbd2da51.jpg',1500,2000,43,'1c2ba917d6c73acf7d391d22b82def617043df18722a5e2439a88669a6c1a181','pages/1e3a5b78-11b6-4edb-878d-1eb483021c95-44675b95-f2dc-4581-841c-58d058cd3309/00000000-43-4.jpg',NULL,0,4,NULL,NULL,NULL,0,0);
INSERT INTO pages VALUES('33a96d72-a362-4902-893e-1e243aa58ad5','c4b4b827-323e-48ca-8bb0-a12fe629322c',0,'9e75dff6-8c8d-48c7-8acf-ed3221cd0b58.jpg',1500,2000,60,'66b1ec719d41bdcad23b987be7524c7a5db026726f4e50edebc4d2a4e6d41a84','pages/c4b4b827-323e-48ca-8bb0-a12fe629322c-ed103f50-3628-41b6-883c-cfda92a053f6/00000000-60-2.jpg',NULL,0,2,NULL,'{"pageId":"d18212f8-a6d1-47f0-83a4-57ac25b186c6","corners":[{"x":0,"y":0},{"x":1,"y":0},{"x":1,"y":1},{"x":0,"y":1}]}',NULL,0,0);
CREATE TABLE tags ( id TEXT PRIMARY KEY, name TEXT NOT NULL UNIQUE, last_used_at INTEGER NOT NULL ) STRICT;
INSERT INTO tags VALUES('8a18690c-3470-47db-8cfb-d5974f963959','tax',1781524801000);
CREATE TABLE document_tags ( document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE, tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE, PRIMARY KEY (document_id, tag_id) ) STRICT, WITHOUT ROWID;
INSERT INTO document_tags VALUES('1e3a5b78-11b6-4edb-878d-1eb483021c95','8a18690c-3470-47db-8cfb-d5974f963959');
CREATE TABLE drafts ( id TEXT PRIMARY KEY, json TEXT NOT NULL, updated_at INTEGER NOT NULL ) STRICT;
INSERT INTO drafts VALUES('26c546fc-132a-4733-8c0d-d8a3efd02890','{"id":"26c546fc-132a-4733-8c0d-d8a3efd02890","original":null,"changed":true,"form":{"amount":"","primaryDate":null,"secondaryDate":null,"orderId":"","referenceNo":"","party":"","contactId":null,"contactName":"","name":"","type":"receipt_bill","typeChosen":false,"folderId":null,"currency":"INR","alreadySettled":null,"note":"","tags":[],"typedTag":"","hiddenValues":[]},"pages":[{"page":{"id":"4b2030ab-3d8d-4c6d-896b-4191411e862a","fileName":"ab90b6bb-0623-4021-8b42-eadf375856b1.jpg","width":1500,"height":2000,"bytes":46,"sha256":"344e3f93ca8f61a820c9ea42c7bb075139c7965fae589842329fc0540a3b1990"},"photo":{"fileName":"8767a22a-cbb5-4d84-8e01-00b128a62d28.jpg","width":2250,"height":3000},"keptPhoto":{"fileName":"ab90b6bb-0623-4021-8b42-eadf375856b1.jpg","width":1500,"height":2000,"bytes":46,"isWhole":true},"adjustment":{"corners":[{"x":0,"y":0},{"x":1,"y":0},{"x":1,"y":1},{"x":0,"y":1}],"quarterTurns":0,"filter":"original"}}],"waitingPhotos":[],"isPile":false,"savedCount":null}',1781524806000);
CREATE TABLE erased_documents ( id TEXT PRIMARY KEY, updated_at INTEGER NOT NULL , is_sent INTEGER NOT NULL DEFAULT 0) STRICT, WITHOUT ROWID;
CREATE TABLE backup_target ( remote_folder_id TEXT NOT NULL, cloud_account_email_hash TEXT NOT NULL , is_accepted INTEGER NOT NULL DEFAULT 0) STRICT;
INSERT INTO backup_target VALUES('a03a246b40cecc3604ea6985fa25496fb0bc31ea0fba3c06e10ad7ffe60a87ac','c8cd3c6427301eaf6665bccacd65ddb614527acc843a15463e3faba57124c351',1);
CREATE TABLE manifest_files ( file_key INTEGER PRIMARY KEY, file_id TEXT NOT NULL UNIQUE, size INTEGER NOT NULL, exported_at INTEGER NOT NULL, holds_erased INTEGER NOT NULL, is_replaced INTEGER NOT NULL DEFAULT 0 ) STRICT;
INSERT INTO manifest_files VALUES(1,'manifests/19700101T000000001Z-90ff3b40c281ffdcfcbca828c16dc1cc9e71f6fb7a4d60fefd3f0064b75113bc.json',191,1781524803000,0,0);
INSERT INTO manifest_files VALUES(2,'manifests/19700101T000000005Z-513ab447eba2940e0c338b083029c0fb25f6c9fd3c90e13feb9269bce08f4dc2.json',2487,1781524803000,0,0);
INSERT INTO manifest_files VALUES(3,'manifests/19700101T000000006Z-bddaeff3093ed9d67f29db8fa154a5d9f9673265240dd1b1cf0b24aac65c56b9.json',1537,1781524806000,0,0);
CREATE TABLE damaged_manifests ( file_id TEXT NOT NULL, size INTEGER NOT NULL, first_failed_at INTEGER NOT NULL, PRIMARY KEY (file_id, size) ) STRICT;
CREATE TABLE joined_folders ( id TEXT PRIMARY KEY, into_id TEXT NOT NULL, name TEXT, created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL ) STRICT;
CREATE TABLE restore_job (is_paused INTEGER NOT NULL, progress TEXT) STRICT;
CREATE TABLE vocabulary ( word TEXT PRIMARY KEY, sound TEXT NOT NULL, consonants TEXT NOT NULL, uses INTEGER NOT NULL ) STRICT, WITHOUT ROWID;
INSERT INTO vocabulary VALUES('amma','ama','n',1);
INSERT INTO vocabulary VALUES('city','siti','st',1);
INSERT INTO vocabulary VALUES('deed','did','t',1);
INSERT INTO vocabulary VALUES('floor','flur','plr',1);
INSERT INTO vocabulary VALUES('power','pover','pr',1);
INSERT INTO vocabulary VALUES('sale','salA','sl',1);
INSERT INTO vocabulary VALUES('second','sekond','sknt',1);
INSERT INTO vocabulary VALUES('tax','taks','tks',1);
INSERT INTO vocabulary VALUES('घर','gArA','kr',1);
INSERT INTO vocabulary VALUES('बिजली','bijAli','psl',1);
INSERT INTO vocabulary VALUES('बिल','bilA','pl',1);
CREATE TABLE page_photos ( page_id TEXT UNIQUE REFERENCES pages ON DELETE SET NULL ON UPDATE CASCADE, file_name TEXT NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL, bytes INTEGER NOT NULL, is_whole INTEGER NOT NULL, adjustment TEXT NOT NULL ) STRICT;
INSERT INTO page_photos VALUES('8cbeab60-4190-4aa3-835d-41ccd9cf5ba6','56ccf977-af69-426a-8072-7dbab4ca8059.jpg',1500,2000,44,1,'{"corners":[{"x":0,"y":0},{"x":1,"y":0},{"x":1,"y":1},{"x":0,"y":1}],"quarterTurns":0,"filter":"original"}');
INSERT INTO page_photos VALUES('a335f2fe-835e-44fa-8058-437c493b35d0','df6a83b7-b034-49b0-887c-6e29dbd2da51.jpg',1500,2000,43,1,'{"corners":[{"x":0,"y":0},{"x":1,"y":0},{"x":1,"y":1},{"x":0,"y":1}],"quarterTurns":0,"filter":"original"}');
INSERT INTO page_photos VALUES('33a96d72-a362-4902-893e-1e243aa58ad5','75d2b920-e9b6-484a-84b4-03e7ddf1ffa3.jpg',1500,2000,43,1,'{"corners":[{"x":0,"y":0},{"x":1,"y":0},{"x":1,"y":1},{"x":0,"y":1}],"quarterTurns":0,"filter":"black_and_white"}');
CREATE TABLE drive_pause (code TEXT NOT NULL, paused_at INTEGER NOT NULL, wait_ms INTEGER) STRICT;
CREATE TABLE obsolete_files (file_id TEXT PRIMARY KEY, document_id TEXT NOT NULL) STRICT, WITHOUT ROWID;
CREATE TABLE "manifest_records" ( file_key INTEGER NOT NULL REFERENCES manifest_files ON DELETE CASCADE, kind TEXT NOT NULL, id TEXT NOT NULL, expires_at INTEGER, body TEXT NOT NULL ) STRICT;
INSERT INTO manifest_records VALUES(1,'folders','afd45de6-077e-4795-8187-98fcb08b062f',NULL,'{"id":"afd45de6-077e-4795-8187-98fcb08b062f","name":"घर","createdAt":1781524800000,"updatedAt":1781524800000}');
INSERT INTO manifest_records VALUES(2,'folders','afd45de6-077e-4795-8187-98fcb08b062f',NULL,'{"id":"afd45de6-077e-4795-8187-98fcb08b062f","name":"घर","createdAt":1781524800000,"updatedAt":1781524800000}');
INSERT INTO manifest_records VALUES(2,'documents','c4b4b827-323e-48ca-8bb0-a12fe629322c',NULL,'{"id":"c4b4b827-323e-48ca-8bb0-a12fe629322c","name":"Sale deed","type":"receipt_bill","folderId":null,"amount":null,"currency":"INR","primaryDate":null,"secondaryDate":null,"deadlineSetOn":null,"settledAt":null,"pinnedAt":null,"needsDetailsSince":null,"orderId":null,"referenceNo":null,"party":null,"note":"","contactId":null,"contactName":null,"tags":[],"createdAt":1781524802000,"updatedAt":1781524803000,"fieldTimes":{"others":1781524802000,"saved":1781524803000,"page:d18212f8-a6d1-47f0-83a4-57ac25b186c6":1781524803000,"page:d18212f8-a6d1-47f0-83a4-57ac25b186c6:position":1781524803000,"page:33a96d72-a362-4902-893e-1e243aa58ad5":1781524803000,"page:33a96d72-a362-4902-893e-1e243aa58ad5:position":1781524803000,"page:33a96d72-a362-4902-893e-1e243aa58ad5:cutFrom":1781524803000},"pages":[{"id":"33a96d72-a362-4902-893e-1e243aa58ad5","width":1500,"height":2000,"bytes":60,"sha256":"66b1ec719d41bdcad23b987be7524c7a5db026726f4e50edebc4d2a4e6d41a84","cutFrom":{"pageId":"d18212f8-a6d1-47f0-83a4-57ac25b186c6","corners":[{"x":0,"y":0},{"x":1,"y":0},{"x":1,"y":1},{"x":0,"y":1}]},"remoteFileId":"pages/c4b4b827-323e-48ca-8bb0-a12fe629322c-ed103f50-3628-41b6-883c-cfda92a053f6/00000000-60-2.jpg","resends":0}]}');
INSERT INTO manifest_records VALUES(2,'documents','1e3a5b78-11b6-4edb-878d-1eb483021c95',1781956806000,'{"id":"1e3a5b78-11b6-4edb-878d-1eb483021c95","name":"बिजली बिल","type":"receipt_bill","folderId":"afd45de6-077e-4795-8187-98fcb08b062f","amount":125050,"currency":"INR","primaryDate":"2026-06-01","secondaryDate":"2026-06-20","deadlineSetOn":"2026-06-15","settledAt":null,"pinnedAt":null,"needsDetailsSince":null,"orderId":null,"referenceNo":null,"party":"City Power","note":"","contactId":null,"contactName":"Amma","tags":["tax"],"createdAt":1781524801000,"updatedAt":1781524801000,"pages":[{"id":"8cbeab60-4190-4aa3-835d-41ccd9cf5ba6","width":1500,"height":2000,"bytes":44,"sha256":"f6db6aa52e39c7703bced3caade45c56ca5c2e4a1f30c703375042b2db62aa75","remoteFileId":"pages/1e3a5b78-11b6-4edb-878d-1eb483021c95-06e4a113-4f7d-4419-8187-00b3abf71219/00000000-44-3.jpg","resends":0},{"id":"a335f2fe-835e-44fa-8058-437c493b35d0","width":1500,"height":2000,"bytes":43,"sha256":"1c2ba917d6c73acf7d391d22b82def617043df18722a5e2439a88669a6c1a181","remoteFileId":"pages/1e3a5b78-11b6-4edb-878d-1eb483021c95-44675b95-f2dc-4581-841c-58d058cd3309/00000000-43-4.jpg","resends":0}]}');
INSERT INTO manifest_records VALUES(3,'folders','afd45de6-077e-4795-8187-98fcb08b062f',NULL,'{"id":"afd45de6-077e-4795-8187-98fcb08b062f","name":"घर","createdAt":1781524800000,"updatedAt":1781524800000}');
INSERT INTO manifest_records VALUES(3,'documents','1e3a5b78-11b6-4edb-878d-1eb483021c95',NULL,'{"id":"1e3a5b78-11b6-4edb-878d-1eb483021c95","name":"बिजली बिल","type":"receipt_bill","folderId":"afd45de6-077e-4795-8187-98fcb08b062f","amount":125050,"currency":"INR","primaryDate":"2026-06-01","secondaryDate":"2026-06-20","deadlineSetOn":"2026-06-15","settledAt":null,"pinnedAt":1781524805000,"needsDetailsSince":null,"orderId":null,"referenceNo":null,"party":"City Power","note":"Second floor","contactId":null,"contactName":"Amma","tags":["tax"],"createdAt":1781524801000,"updatedAt":1781524806000,"fieldTimes":{"others":1781524801000,"saved":1781524804000,"note":1781524804000,"pinnedAt":1781524805000,"page:8cbeab60-4190-4aa3-835d-41ccd9cf5ba6:cover:1334111815":1781524806000},"pages":[{"id":"8cbeab60-4190-4aa3-835d-41ccd9cf5ba6","width":1500,"height":2000,"bytes":44,"sha256":"f6db6aa52e39c7703bced3caade45c56ca5c2e4a1f30c703375042b2db62aa75","covers":[{"x":0.25,"y":0.5,"width":0.5,"height":0.125}],"remoteFileId":"pages/1e3a5b78-11b6-4edb-878d-1eb483021c95-06e4a113-4f7d-4419-8187-00b3abf71219/00000000-44-3.jpg","resends":0},{"id":"a335f2fe-835e-44fa-8058-437c493b35d0","width":1500,"height":2000,"bytes":43,"sha256":"1c2ba917d6c73acf7d391d22b82def617043df18722a5e2439a88669a6c1a181","remoteFileId":"pages/1e3a5b78-11b6-4edb-878d-1eb483021c95-44675b95-f2dc-4581-841c-58d058cd3309/00000000-43-4.jpg","resends":0}]}');
CREATE TABLE incoming_documents (id TEXT PRIMARY KEY, is_deletion INTEGER NOT NULL) STRICT, WITHOUT ROWID;
CREATE TABLE allowed_on_mobile_data (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
CREATE TABLE awaited_files ( set_id TEXT NOT NULL, number INTEGER NOT NULL, total INTEGER NOT NULL, saved_at INTEGER NOT NULL, is_restored INTEGER NOT NULL DEFAULT 0, PRIMARY KEY (set_id, number) ) STRICT, WITHOUT ROWID ;
CREATE INDEX documents_by_folder ON documents (folder_id, deleted_at, created_at, id);
CREATE INDEX documents_by_party ON documents (type, party, created_at, deleted_at) WHERE deleted_at IS NULL AND party IS NOT NULL;
CREATE INDEX documents_upcoming ON documents (type, settled_at, upcoming_on) WHERE deleted_at IS NULL AND upcoming_on IS NOT NULL;
CREATE INDEX documents_deleted ON documents (deleted_at, id) WHERE deleted_at IS NOT NULL;
CREATE INDEX pages_by_document ON pages (document_id, position);
CREATE INDEX pages_by_file ON pages (file_name);
CREATE INDEX document_tags_by_tag ON document_tags (tag_id);
CREATE INDEX documents_in_queue ON documents (backup_state, deleted_at, created_at, id, queued_at) WHERE queued_at IS NOT NULL;
CREATE INDEX pages_by_check ON pages (check_order) WHERE check_order IS NOT NULL;
CREATE INDEX erased_documents_unsent ON erased_documents (is_sent) WHERE is_sent = 0;
CREATE INDEX documents_pinned ON documents (pinned_at) WHERE pinned_at IS NOT NULL;
CREATE INDEX documents_needing_details ON documents (created_at) WHERE needs_details_since IS NOT NULL;
CREATE INDEX documents_for_totals ON documents (currency, unspaced_text, type, amount, primary_date, secondary_date, search_text, deleted_at) WHERE deleted_at IS NULL;
CREATE INDEX documents_for_search ON documents (created_at, id, unspaced_text, type, amount, primary_date, secondary_date, search_text, currency, folder_id, deleted_at) WHERE deleted_at IS NULL;
CREATE INDEX documents_by_date ON documents (sort_date, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX documents_by_amount ON documents (sort_amount, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX documents_by_sort_name ON documents (sort_name, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX documents_by_person ON documents (contact_name COLLATE NOCASE, created_at, id, deleted_at) WHERE deleted_at IS NULL AND contact_name IS NOT NULL;
CREATE TRIGGER delete_unused_word AFTER UPDATE OF uses ON vocabulary WHEN NEW.uses = 0 BEGIN DELETE FROM vocabulary WHERE word = NEW.word; END;
CREATE TRIGGER release_erased_words AFTER DELETE ON documents BEGIN UPDATE vocabulary SET uses = uses - 1 WHERE word IN ( SELECT value FROM json_each('[' || replace(json_quote(OLD.search_text), ' ', '","') || ']')); END;
CREATE INDEX page_photos_by_file ON page_photos (file_name);
CREATE INDEX documents_for_name_suggestions ON documents (name, created_at, deleted_at, needs_details_since) WHERE deleted_at IS NULL AND needs_details_since IS NULL;
CREATE INDEX documents_never_copied ON documents (copied_version, deleted_at) WHERE copied_version IS NULL AND deleted_at IS NULL;
CREATE INDEX documents_to_queue ON documents (backup_state) WHERE backup_state = 'local';
CREATE INDEX pages_lost ON pages (document_id) WHERE is_lost;
CREATE INDEX manifest_records_by_id ON manifest_records (kind, id);
CREATE INDEX manifest_records_by_file ON manifest_records (file_key);
CREATE INDEX manifest_records_expiring ON manifest_records (expires_at) WHERE expires_at IS NOT NULL;
PRAGMA user_version = 7;
COMMIT;
