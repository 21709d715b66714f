import { wordsOf } from '../text/fold';
import { nearlyEqual } from '../text/similarity';

// Folded words that say what a line is. None of them is the name of a person or a company.
const vocabulary = {
  honorific: `mr mrs ms miss mx dr dra prof pr er ca adv capt col maj lt rev sir dame shri smt herr frau mme
    dott dottssa avv ing dipl dipling dring mag lic arq sra doc uzm`,
  degree: `phd mba msc bsc btech mtech barch march bcom mcom mphil mbbs bds mds dds dmd dvm llb llm cpa cfa cfp
    acca fca aca esq pmp peng ceng beng meng mie fie frcs mrcp mrics aia leed rn msw lcsw pharmd hons engg mph facs bachelor master`,
  job: `manager director president chairman chairwoman chairperson chair ceo cto cfo coo cio cmo ciso vp svp evp avp gm dgm agm
    founder cofounder owner proprietor proprietress partner principal officer executive chief head lead leader
    engineer architect consultant advisor adviser analyst specialist coordinator administrator supervisor
    assistant asst associate assoc deputy dy senior junior vice managing representative agent broker realtor
    developer programmer designer photographer illustrator artist writer editor journalist producer strategist
    professor lecturer faculty teacher instructor tutor trainer coach student candidate researcher scientist fellow scholar intern
    attorney lawyer solicitor barrister advocate counsel counselor paralegal notary accountant auditor controller treasurer secretary
    physician surgeon dentist doctor nurse therapist physiotherapist pharmacist psychologist veterinarian practitioner
    technician electrician plumber mechanic contractor inspector surveyor planner estimator buyer recruiter operator
    dispatcher merchandiser translator interpreter salesperson salesman stylist chef registrar superintendent commissioner incharge mgr exec expert freelance
    geschaftsfuhrer geschaftsfuhrerin leiter leiterin inhaber inhaberin berater beraterin ingenieur rechtsanwalt rechtsanwaltin vorstand prokurist
    directeur directrice gerant gerante responsable avocat avocate ingenieure conseiller conseillere charge chargee fondateur fondatrice architecte
    gerente directora diretor diretora jefe jefa ingeniero ingeniera engenheiro engenheira abogado abogada advogado advogada consultor consultora
    asesor asesora vendedor coordinador coordinadora coordenador analista presidente socio socia representante ejecutivo ejecutiva arquitecto arquitecta
    direttore direttrice responsabile amministratore avvocato titolare eigenaar adviseur mudur muduru muhendisi muhendis uzmani uzman koordinator baskani sorumlusu yoneticisi kierownik dyrektor prezes specjalista avukat temsilcisi kurucu`,
  legal: `ltd itd limited pvt private inc incorporated llc llp pllc plc lp corp corporation joint stock co company coltd pvtltd pty pte gmbh mbh ag kg ug ohg gbr
    sa sas sarl srl spa sl slu bv nv ab as aps oy oyj asa ltda eireli cv sti sdn bhd jsc kk pc fze fzco wll sro kft spzoo spz00 spz0o sadecv doo`,
  organisation: `university college institute institution school academy hospital clinic bank foundation association society council
    group holdings partners associates enterprises enterprise industries technologies solutions systems services consulting consultants consultancy
    labs lab laboratories laboratory studio studios agency ventures capital engineers architects builders developers constructions contractors
    motors traders exports logistics networks communications pharmaceuticals pharma realty properties insurance airlines airways hotel hotels resort restaurant cafe bakery
    centre center organisation organization authority ministry commission trust museum gallery works infotech media productions publishing
    brothers bros sons firm chambers solicitors attorneys lawyers advisors accountants store stores shop salon boutique garage brewery foods
    universitat universite universidad universidade universita universiteit universitesi institut instituto hochschule ecole klinik clinica banco banque
    groupe grupo gruppe gruppo cabinet kanzlei atelier agence agencia agentur estudio asociados associados associes abogados holding sanayi ticaret`,
  unit: `department dept division section branch unit team directorate abteilung departamento departement`,
  trade: `sales marketing business development engineering technology technical tech software hardware digital data cloud security network
    finance financial accounts account accounting tax audit legal law investment investments wealth mortgage loans risk management operations
    project projects product products program programme quality research design designs creative brand graphic interior interiors
    human resources hr customer client support service relations public corporate commercial industrial residential purchasing procurement supply
    international global national regional general state federal central civil structural mechanical electrical electronics electric chemical environmental
    construction infrastructure infra building materials equipment equipments machines machinery tools steel cement concrete energy power solar oil gas water
    medical medicine dental dentistry health healthcare care wellness fitness beauty surgery nursing science sciences education training
    transport transportation freight shipping travel travels tours auto automotive automation manufacturing printing packaging trading retail wholesale
    real property furniture plumbing heating roofing cleaning catering photography architecture planning information computer computers
    analytics robotics aerospace marine telecom textiles fashion jewellery food coffee events music arts testing repair repairs parts leasing
    administration strategy innovation talent acquisition application applications platform advisory recruitment
    vertrieb einkauf technik ventes ventas vendas comercial commerciale servicios servicos engenharia ingenieria tecnica genel satis muhendislik insaat`,
  label: `tel telephone phone phones ph mobile mob cell fax email mail web website url www http https office direct main toll contact address
    skype whatsapp linkedin twitter facebook instagram ext extn res resi regd off telefon telefono mobil faks gsm name title hours appointment iso certified gst gstin vat`,
  link: `of and for the at in et und ve fur des`,
  prose: `a an to with your our you we us my is are be it its all on by from that this more most every everyone best better new not no
    since together future creating making providing delivering serving trusted leading authorised authorized dealer dealers specialists
    call visit scan follow connect use free thank thanks welcome open daily please here today get make where when what how
    member subsidiary formerly approved registered govt government monday friday saturday sunday mon fri sat
    visitor staff employee badge card identity id pass access valid expires issued signature total`,
  street: `street st road rd avenue ave av boulevard blvd lane ln drive way highway hwy parkway pkwy court place square plaza circle terrace crescent
    suite ste floor flr bldg tower towers block plot flat house apartment apartments apt complex estate park campus box po sector phase
    nagar colony marg enclave layout cross opp opposite near behind beside dist district hills city town village north south east west
    strasse str platz weg allee rue chemin calle avenida paseo carrera piso rua via viale piazza straat laan mah cad cd sok sk bulvari kat`,
  place: `usa uk uae india canada australia germany deutschland france spain espana italy italia japan china korea singapore malaysia brazil brasil mexico
    ireland netherlands switzerland sweden turkey turkiye pakistan bangladesh vietnam thailand indonesia nigeria kenya africa america asia europe pacific emea apac united states kingdom
    london manchester dublin paris berlin munich madrid barcelona milano roma amsterdam zurich istanbul ankara dubai tokyo osaka seoul beijing shanghai hanoi
    york chicago boston seattle angeles toronto vancouver melbourne delhi mumbai chennai kolkata bangalore bengaluru hyderabad pune ahmedabad noida gurgaon dhaka`,
};

const namesakes = new Set(
  wordsOf(
    `an to my as sa ing mon best more new free head lead power brand steel water coffee law bank chambers junior senior`,
  ),
);

/** Whether a word above is also a common name. */
export const isAlsoName = (key: string) => namesakes.has(key);

export type WordKind = keyof typeof vocabulary;

const kinds = new Map(
  (Object.keys(vocabulary) as WordKind[]).flatMap(kind =>
    wordsOf(vocabulary[kind]).map(word => [word, kind] as const),
  ),
);

// A shorter word with one letter changed is too often someone's name.
const MISREAD_FROM = 8;
const longWords = [...kinds.keys()].filter(word => word.length >= MISREAD_FROM);

const endings: [RegExp, WordKind][] = [
  [
    /.{3}(?:ologist|iatrist|ician|ledare|leder|leiter|leiterin|berater|beraterin|manager|managerin|chef|ingenieur)$/,
    'job',
  ],
  [/.{3}(?:strasse|straat|gatan|vagen|gracht|platz|nagar)$/, 'street'],
  [
    /.{3}(?:ations?|ctions?|ments?|ology|ologies|ological|ities|ical|icals|onics|tics|ware|technik|ungen|cion|ciones|coes)$/,
    'trade',
  ],
];

/** What a folded word says about its line, allowing for one misread letter in a long word. */
export function kindOf(key: string): WordKind | undefined {
  if (kinds.has(key) || key.length < MISREAD_FROM) {
    return kinds.get(key);
  }
  const intended = longWords.find(word => nearlyEqual(word, key));
  return intended
    ? kinds.get(intended)
    : endings.find(([ending]) => ending.test(key))?.[1];
}
