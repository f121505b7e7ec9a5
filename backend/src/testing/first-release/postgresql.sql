-- A database as version 1.0.0 leaves it. Never regenerate it: later versions must still open it.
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
INSERT INTO public.attempts VALUES ('qYfmKWqCr6zHbXNFupbmpxzSmp_tLmCmFM5X0_kAPYw', 1, 1799229738042);
INSERT INTO public.codes VALUES ('551563d9-22b8-470e-afbf-71ed184b3215', '9e15f5b4-e032-45c1-846b-6f10aa47d6c6', 'invited@example.com', NULL, 'ZpwWT0QZi0O3F1rA3_SW_kM5NxdCh0fMtEwpT76spuA', 1799833638138);
INSERT INTO public.companies VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', 'Heavy Haul', 1799228838088, 1799228838167, '9341c00d-7c18-41e3-9418-36dea906e024');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-flatbed-48"]', 1799228838100, 'equipment', '{"id":"starter-flatbed-48","ownership":"broker","type":"flatbed","description":"Flatbed 48","unitCount":0,"tareLb":32000,"deckLengthsFt":[48],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":48000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-flatbed-53"]', 1799228838100, 'equipment', '{"id":"starter-flatbed-53","ownership":"broker","type":"flatbed","description":"Flatbed 53","unitCount":0,"tareLb":33000,"deckLengthsFt":[53],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":47000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-step-deck-53"]', 1799228838100, 'equipment', '{"id":"starter-step-deck-53","ownership":"broker","type":"stepDeck","description":"Step deck 53","unitCount":0,"tareLb":35000,"deckLengthsFt":[11,42],"deckHeightsIn":[60,40],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":45000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-double-drop"]', 1799228838100, 'equipment', '{"id":"starter-double-drop","ownership":"broker","type":"doubleDrop","description":"Double drop","unitCount":0,"tareLb":39000,"deckLengthsFt":[10,29,9],"deckHeightsIn":[60,22,42],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":41000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-stretch-flatbed"]', 1799228838100, 'equipment', '{"id":"starter-stretch-flatbed","ownership":"broker","type":"flatbed","description":"Stretch flatbed","unitCount":0,"tareLb":36000,"deckLengthsFt":[80],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":43000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-heavy-stretch-flatbed"]', 1799228838100, 'equipment', '{"id":"starter-heavy-stretch-flatbed","ownership":"broker","type":"flatbed","description":"Heavy stretch flatbed","unitCount":0,"tareLb":45000,"deckLengthsFt":[80],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":80000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-lowboy-3"]', 1799228838100, 'equipment', '{"id":"starter-lowboy-3","ownership":"broker","type":"doubleDrop","description":"Lowboy, 3 axles","unitCount":0,"tareLb":48000,"deckLengthsFt":[28],"deckHeightsIn":[24],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":85000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-lowboy-9"]', 1799228838100, 'equipment', '{"id":"starter-lowboy-9","ownership":"broker","type":"doubleDrop","description":"Lowboy, 9 axles","unitCount":0,"tareLb":70000,"deckLengthsFt":[29],"deckHeightsIn":[24],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":120000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-stretch-lowboy-11"]', 1799228838100, 'equipment', '{"id":"starter-stretch-lowboy-11","ownership":"broker","type":"doubleDrop","description":"Stretch lowboy, 11 axles","unitCount":0,"tareLb":82000,"deckLengthsFt":[50],"deckHeightsIn":[26],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":120000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-lowboy-13"]', 1799228838100, 'equipment', '{"id":"starter-lowboy-13","ownership":"broker","type":"doubleDrop","description":"Lowboy, 13 axles","unitCount":0,"tareLb":100000,"deckLengthsFt":[40],"deckHeightsIn":[28],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":170000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-van-53"]', 1799228838100, 'equipment', '{"id":"starter-van-53","ownership":"broker","type":"van","description":"Van 53","unitCount":0,"tareLb":33000,"deckLengthsFt":[52.5],"deckHeightsIn":[50],"usableWidthIn":98,"insideHeightIn":108,"roofHeightIn":162,"maxPayloadLb":45000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-container-20"]', 1799228838100, 'equipment', '{"id":"starter-container-20","ownership":"broker","type":"container20","description":"20 ft container","unitCount":0,"tareLb":31000,"deckLengthsFt":[19.3],"deckHeightsIn":[48],"usableWidthIn":92,"insideHeightIn":90,"roofHeightIn":150,"maxPayloadLb":39000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-container-40"]', 1799228838100, 'equipment', '{"id":"starter-container-40","ownership":"broker","type":"container40","description":"40 ft container","unitCount":0,"tareLb":33500,"deckLengthsFt":[39.4],"deckHeightsIn":[48],"usableWidthIn":92,"insideHeightIn":90,"roofHeightIn":150,"maxPayloadLb":44500,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","starter-container-40-hc"]', 1799228838100, 'equipment', '{"id":"starter-container-40-hc","ownership":"broker","type":"container40HC","description":"40 ft high cube","unitCount":0,"tareLb":34000,"deckLengthsFt":[39.4],"deckHeightsIn":[48],"usableWidthIn":92,"insideHeightIn":101,"roofHeightIn":162,"maxPayloadLb":44000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"typical":true}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["equipment","unit-7"]', 1799228838167, 'equipment', '{"id":"unit-7","ownership":"own","type":"flatbed","description":"Unit 7","unitCount":2,"tareLb":32000,"deckLengthsFt":[48],"deckHeightsIn":[60],"usableWidthIn":102,"insideHeightIn":null,"roofHeightIn":null,"maxPayloadLb":48000,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"2027-01-06T09:47:18.145Z","deleted":false,"typical":false}');
INSERT INTO public."fleetRows" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '["barge","hopper-1"]', 1799228838167, 'barge', '{"id":"hopper-1","source":"company","kind":"hopper","name":"Hopper 1","lengthFt":175,"widthFt":26,"hullDepthFt":11,"cargoLengthFt":155,"cargoWidthFt":21,"lightDraftFt":1.5,"maxDraftFt":9,"tonsPerInchImmersion":11.3,"maxTons":1000,"hopperDepthFt":9.7,"coamingFt":3,"specSheetUrl":null,"companyId":"9e15f5b4-e032-45c1-846b-6f10aa47d6c6","updatedAt":"2027-01-06T09:47:18.146Z","deleted":false}');
INSERT INTO public.kysely_migration VALUES ('0001-first-schema', '2027-01-06T09:47:17.967Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.logos VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', 'image/png', '\x89504e470d0a1a0a0000000d4948445200000028000000140806000000ff467fbb0000000970485973000003e8000003e801b57b526b0000003c494441544889ed94c10d0030108218ddcded185e131efe095121f4745803444034d879cfe248d060e75d8b478d067b32ac0122201aecbc67f978240f1aefad1d243f70240000000049454e44ae426082');
INSERT INTO public.members VALUES ('faf5e103-05e0-4a3c-9e2b-d07208ff603a', '9e15f5b4-e032-45c1-846b-6f10aa47d6c6', 'admin@example.com', '$argon2id$v=19$m=19456,t=2,p=1$tYTDm4f0h4RneCvAAv219g$YX2dARxrYcjOYtwl4gy4U4l6+GuvqLk3f9T9obCSLsc', 1);
INSERT INTO public.sessions VALUES ('HmpUgbBZ1o6_5jVegtSN0KwObxA20yxJejWE_o1-Nzg', 'faf5e103-05e0-4a3c-9e2b-d07208ff603a', 1830764838105);
INSERT INTO public."syncAnswers" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '"first-op"', '{"id":"first-op","status":"applied"}');
INSERT INTO public."syncAnswers" VALUES ('9e15f5b4-e032-45c1-846b-6f10aa47d6c6', '"ba78bc1a-d199-4bc7-a89b-01184fca0d02"', '{"id":"ba78bc1a-d199-4bc7-a89b-01184fca0d02","status":"applied"}');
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
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."syncAnswers"
    ADD CONSTRAINT "syncAnswers_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public.companies(id) ON DELETE CASCADE;
