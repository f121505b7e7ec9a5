-- Written by version 1.0.0, after its starter entries were edited. Never regenerate it.
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public.codes (
    id text NOT NULL,
    "companyId" text NOT NULL,
    email text NOT NULL,
    "memberId" text,
    "codeHash" text NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public.companies (
    id text NOT NULL,
    name text NOT NULL,
    "createdAt" bigint NOT NULL,
    "fleetStamp" bigint NOT NULL,
    "logoVersion" text
);
CREATE TABLE public."fleetRows" (
    "companyId" text NOT NULL,
    key text NOT NULL,
    stamp bigint NOT NULL,
    entity text NOT NULL,
    payload text NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.logos (
    "companyId" text NOT NULL,
    "mimeType" text NOT NULL,
    image bytea NOT NULL
);
CREATE TABLE public.members (
    id text NOT NULL,
    "companyId" text NOT NULL,
    email text NOT NULL,
    "passwordHash" text NOT NULL,
    "isAdmin" integer NOT NULL
);
CREATE TABLE public."pastStamps" (
    "companyId" text NOT NULL,
    stamp bigint NOT NULL
);
CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "memberId" text NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public."syncAnswers" (
    "companyId" text NOT NULL,
    key text NOT NULL,
    result text NOT NULL
);
INSERT INTO public.attempts VALUES ('qYfmKWqCr6zHbXNFupbmpxzSmp_tLmCmFM5X0_kAPYw', 1, 1799626347267);
INSERT INTO public.companies VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', 'Heavy Haul', 1799625447337, 1799625447436, NULL);
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-flatbed-48"]', 1799625447345, 'equipment', '{"id":"starter-flatbed-48","ownership":"broker","type":"flatbed","description":"Flatbed 48","unitCount":0,"tareLb":32000,"deckLengthsFt":[48],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":48000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-flatbed-53"]', 1799625447345, 'equipment', '{"id":"starter-flatbed-53","ownership":"broker","type":"flatbed","description":"Flatbed 53","unitCount":0,"tareLb":33000,"deckLengthsFt":[53],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":47000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-double-drop"]', 1799625447345, 'equipment', '{"id":"starter-double-drop","ownership":"broker","type":"doubleDrop","description":"Double drop","unitCount":0,"tareLb":39000,"deckLengthsFt":[10,29,9],"deckHeightsIn":[60,22,42],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":41000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-stretch-flatbed"]', 1799625447345, 'equipment', '{"id":"starter-stretch-flatbed","ownership":"broker","type":"flatbed","description":"Stretch flatbed","unitCount":0,"tareLb":36000,"deckLengthsFt":[80],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":43000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-heavy-stretch-flatbed"]', 1799625447345, 'equipment', '{"id":"starter-heavy-stretch-flatbed","ownership":"broker","type":"flatbed","description":"Heavy stretch flatbed","unitCount":0,"tareLb":45000,"deckLengthsFt":[80],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":80000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-lowboy-3"]', 1799625447345, 'equipment', '{"id":"starter-lowboy-3","ownership":"broker","type":"doubleDrop","description":"Lowboy, 3 axles","unitCount":0,"tareLb":48000,"deckLengthsFt":[28],"deckHeightsIn":[24],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":85000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-lowboy-9"]', 1799625447345, 'equipment', '{"id":"starter-lowboy-9","ownership":"broker","type":"doubleDrop","description":"Lowboy, 9 axles","unitCount":0,"tareLb":70000,"deckLengthsFt":[29],"deckHeightsIn":[24],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":120000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-stretch-lowboy-11"]', 1799625447345, 'equipment', '{"id":"starter-stretch-lowboy-11","ownership":"broker","type":"doubleDrop","description":"Stretch lowboy, 11 axles","unitCount":0,"tareLb":82000,"deckLengthsFt":[50],"deckHeightsIn":[26],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":120000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-lowboy-13"]', 1799625447345, 'equipment', '{"id":"starter-lowboy-13","ownership":"broker","type":"doubleDrop","description":"Lowboy, 13 axles","unitCount":0,"tareLb":100000,"deckLengthsFt":[40],"deckHeightsIn":[28],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":170000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-container-20"]', 1799625447345, 'equipment', '{"id":"starter-container-20","ownership":"broker","type":"container20","description":"20 ft container","unitCount":0,"tareLb":31000,"deckLengthsFt":[19.3],"deckHeightsIn":[48],"usableWidthIn":92,"insideHeightIn":90,"roofHeightIn":150,"maxPayloadLb":39000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-container-40"]', 1799625447345, 'equipment', '{"id":"starter-container-40","ownership":"broker","type":"container40","description":"40 ft container","unitCount":0,"tareLb":33500,"deckLengthsFt":[39.4],"deckHeightsIn":[48],"usableWidthIn":92,"insideHeightIn":90,"roofHeightIn":150,"maxPayloadLb":44500,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-container-40-hc"]', 1799625447345, 'equipment', '{"id":"starter-container-40-hc","ownership":"broker","type":"container40HC","description":"40 ft high cube","unitCount":0,"tareLb":34000,"deckLengthsFt":[39.4],"deckHeightsIn":[48],"usableWidthIn":92,"insideHeightIn":101,"roofHeightIn":162,"maxPayloadLb":44000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-step-deck-53"]', 1799625447407, 'equipment', '{"id":"starter-step-deck-53","ownership":"broker","type":"stepDeck","description":"Step deck 53","unitCount":0,"tareLb":34900,"deckLengthsFt":[11,42],"deckHeightsIn":[60,40],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":45000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"2027-01-10T23:57:27.387Z","deleted":false,"typical":false}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","starter-van-53"]', 1799625447407, 'equipment', '{"id":"starter-van-53","ownership":"broker","type":"van","description":"Van 53","unitCount":0,"tareLb":33000,"deckLengthsFt":[52.5],"deckHeightsIn":[50],"usableWidthIn":98,"insideHeightIn":108,"roofHeightIn":162,"maxPayloadLb":45000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"2027-01-10T23:57:27.387Z","deleted":true,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '["equipment","unit-7"]', 1799625447436, 'equipment', '{"id":"unit-7","ownership":"own","type":"flatbed","description":"Unit 7","unitCount":2,"tareLb":32000,"deckLengthsFt":[48],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":48000,"companyId":"17a12661-fc20-494b-ade6-5ea5d56d5e18","updatedAt":"2027-01-10T23:57:27.413Z","deleted":false,"typical":false}');
INSERT INTO public.kysely_migration VALUES ('0001-first-schema', '2027-01-10T23:57:27.214Z');
INSERT INTO public.kysely_migration VALUES ('0002-past-stamps', '2027-01-10T23:57:27.226Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.members VALUES ('3acb7336-bdc2-4abb-bafb-60efd5f2e467', '17a12661-fc20-494b-ade6-5ea5d56d5e18', 'keeper@example.com', '$argon2id$v=19$m=19456,t=2,p=1$Cops6yCN6gXsfESckKtVng$jHV9kMns7zJxL+ZNGcQowFkdqBc985MsCRvEc4DOFgE', 1);
INSERT INTO public."pastStamps" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', 0);
INSERT INTO public."pastStamps" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', 1799625447345);
INSERT INTO public."pastStamps" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', 1799625447407);
INSERT INTO public.sessions VALUES ('fKmcWhefvHco6do7o9Sgrec-dL9JBceSQC2mZGT0rEU', '3acb7336-bdc2-4abb-bafb-60efd5f2e467', 1831161447355);
INSERT INTO public."syncAnswers" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '"88c78513-1435-471c-bc9d-5dc6623cb4f9"', '{"id":"88c78513-1435-471c-bc9d-5dc6623cb4f9","status":"applied"}');
INSERT INTO public."syncAnswers" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '"09a79a5f-5c82-4fdd-a132-641efb005564"', '{"id":"09a79a5f-5c82-4fdd-a132-641efb005564","status":"applied"}');
INSERT INTO public."syncAnswers" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '"723fa1c4-a2f4-4730-a01d-cb6e6b5dd198"', '{"id":"723fa1c4-a2f4-4730-a01d-cb6e6b5dd198","status":"applied"}');
INSERT INTO public."syncAnswers" VALUES ('17a12661-fc20-494b-ade6-5ea5d56d5e18', '"lost-op"', '{"id":"lost-op","status":"superseded","message":"A later edit was kept."}');
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT "codes_codeHash_key" UNIQUE ("codeHash");
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."fleetRows"
    ADD CONSTRAINT "fleetRowsKey" PRIMARY KEY ("companyId", key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.logos
    ADD CONSTRAINT logos_pkey PRIMARY KEY ("companyId");
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_email_key UNIQUE (email);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT "oneCodePerEmail" UNIQUE ("companyId", email);
ALTER TABLE ONLY public."pastStamps"
    ADD CONSTRAINT "pastStampsKey" PRIMARY KEY ("companyId", stamp);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY public."syncAnswers"
    ADD CONSTRAINT "syncAnswersKey" PRIMARY KEY ("companyId", key);
CREATE INDEX "fleetRowsByStamp" ON public."fleetRows" USING btree ("companyId", stamp);
CREATE INDEX "membersByCompany" ON public.members USING btree ("companyId");
CREATE INDEX "sessionsByMember" ON public.sessions USING btree ("memberId");
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT "codes_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT "codes_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."fleetRows"
    ADD CONSTRAINT "fleetRows_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.logos
    ADD CONSTRAINT "logos_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT "members_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."pastStamps"
    ADD CONSTRAINT "pastStamps_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."syncAnswers"
    ADD CONSTRAINT "syncAnswers_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
