-- A dump of the database that the server of version 1.0 made. Never edit it.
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
    password_hash text NOT NULL
);
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.drive_links (
    account_id uuid NOT NULL,
    sealed text NOT NULL
);
CREATE TABLE public.reset_codes (
    account_id uuid NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    account_id uuid NOT NULL,
    token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'd7d89c44adb40e27fa5d461e0a61dd9d863f54bab36ad43eacd53c2e58fb2acf', 1799355800782);
INSERT INTO public.accounts VALUES ('094451e6-d8ef-4e66-ba25-4868b2718f2e', 'test@example.com', '$argon2id$v=19$m=19456,t=2,p=1$EUj5hSQ44pZFeZYet7+1uw$rGnhFNSqktW8gcHz5lAe0DXFaf+fB0iiOLZ9GPR/vgg');
INSERT INTO public.accounts VALUES ('6d0c93e3-8e52-464a-86fc-e5ea4af57ff7', 'second@example.com', '$argon2id$v=19$m=19456,t=2,p=1$FAzW48GAeZPrUw4qG0TCSQ$Y0KitMFzCo7kU3IbOM4f8EmC1il+G54WxGRKReG2OoE');
INSERT INTO public.attempts VALUES ('FcF9stFZQ0sIzkiwnJBVUpll-Dl0ufEC9aMFs3YL8a0', 3, '2027-01-08 02:12:13.799+00');
INSERT INTO public.attempts VALUES ('ajoZko9v-RAF8IH0NJZvnFVCQLN8VYL1h1LutOzUxO0', 1, '2027-01-08 02:57:13.957+00');
INSERT INTO public.drive_links VALUES ('094451e6-d8ef-4e66-ba25-4868b2718f2e', '819xagQcSdpP8JLzpANQ2FdEn5LECa8hzBhsNunMvhOfZ2nVSyNXFRihAW+MrYk9VPYR8hfe1dyQ0z3zNPcKiSqFda1KyKl8rFaFnmf9Agv9kCVY0p2sxqABYHUAvxTWbdjf3eWSPaUidnDNPy0=');
INSERT INTO public.drive_links VALUES ('6d0c93e3-8e52-464a-86fc-e5ea4af57ff7', 'g7H3zPuAsUG8YgN70fzV0v4c6Avwee3RVPOJAQuiaMpZJKyV/Z/bVZtCIx8eiRNj+aRKBuAcNLtNkrpdgCQn4/zCzaEzlpRuJqresTkKhw6k0Zumkhj2S3EyIuFxgVVhFUwt+7ve9r0CRSQ9ht8=');
INSERT INTO public.reset_codes VALUES ('6d0c93e3-8e52-464a-86fc-e5ea4af57ff7', 'Lp0rH-mM9O8mpAc-O8ySArCqkljzZ68SxFvqpXnj8SA', 5, '2027-01-08 02:12:13.96+00');
INSERT INTO public.sessions VALUES ('548372a5-275c-4a5f-b45e-9b0b4899cdc2', '094451e6-d8ef-4e66-ba25-4868b2718f2e', 'y_KmhDmR2NvAuv9rBzV7oDYugrGxu--XR3rdY3vuowM', '2027-02-07 01:57:13.866+00');
INSERT INTO public.sessions VALUES ('0f50e80a-12f5-4682-9c3c-dcdc5a6dba80', '6d0c93e3-8e52-464a-86fc-e5ea4af57ff7', '03IQBLTBgwY1ZpSL6ad0zbYPesvPI-FrYP_8bysSp3c', '2027-02-07 01:57:13.936+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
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
