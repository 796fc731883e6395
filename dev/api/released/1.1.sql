-- A dump of the database that the server of version 1.1 made. Never edit it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.accounts (
    id uuid NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    link_salt uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.drive_links (
    account_id uuid NOT NULL,
    sealed text NOT NULL,
    legacy boolean DEFAULT false NOT NULL
);
CREATE TABLE public.reset_codes (
    account_id uuid NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    used boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    account_id uuid NOT NULL,
    token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'd7d89c44adb40e27fa5d461e0a61dd9d863f54bab36ad43eacd53c2e58fb2acf', 1799355800782);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '24f2e224f247e84ffe765f4985b9716f598cc4135a608cf5f8d95446365e52f0', 1799373373624);
INSERT INTO public.accounts VALUES ('4053cfd6-849a-4512-b05d-013b57d4d1fd', 'test@example.com', '$argon2id$v=19$m=19456,t=2,p=1$4+FdeBHhYij7WAinRKAy9w$yH1YeTOGQ6YzgcepzP0Jr6xKz9KB7fZ9O6JIbK/FH4I', '766374bd-e3f2-4b87-a932-7afa666d3b4b');
INSERT INTO public.attempts VALUES ('ihV0cgeJpaZIxmY4Q6V5x0_to_m_hH3J1mHYOEchdbM', 1, '2027-01-08 03:42:06.898+00');
INSERT INTO public.drive_links VALUES ('4053cfd6-849a-4512-b05d-013b57d4d1fd', 'xRfb7PlqsjQ5LbH4ChZ0PF103Cmcm7Vdm16wKpsRtISyE2K5YNMG/6WHMm74kAEN3wxWCvEl2dM2GPOZicJ08VnXd9Kr/WxC43WZziAi9xpPsQv0OvG9k2zCdPD2k06VvGgK/EyoruwlVCFuDvM=', false);
INSERT INTO public.sessions VALUES ('c260d3a1-c70b-44da-8ead-e38d190a9274', '4053cfd6-849a-4512-b05d-013b57d4d1fd', 'R1d8jRIV-38U27J58fdzeskhko9kW4C746lOMBPu4OU', '2027-02-07 03:27:07.017+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_unique UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.drive_links
    ADD CONSTRAINT drive_links_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_unique UNIQUE (token_hash);
CREATE INDEX sessions_account_id_index ON public.sessions USING btree (account_id);
ALTER TABLE ONLY public.drive_links
    ADD CONSTRAINT drive_links_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
