-- Each report rewrites these documents, and the default method, pglz, took a third of the
-- database's time. Stored rows stay as they are, and a database without lz4 keeps its default.
DO $$ BEGIN
	EXECUTE 'ALTER TABLE "line_states" ALTER "reading" SET COMPRESSION lz4,
		ALTER "facts" SET COMPRESSION lz4, ALTER "track" SET COMPRESSION lz4';
	EXECUTE 'ALTER TABLE "device_ledgers" ALTER "ledger" SET COMPRESSION lz4';
EXCEPTION WHEN feature_not_supported OR syntax_error THEN NULL;
END $$;
