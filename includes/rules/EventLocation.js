import { CALL, FILLER, PLACEHOLDER, ROOM, SECRET, STREET, VENUE } from './EventLocationWords.js';
import { clipText, LONGEST_ADDRESS, tidyText } from './Limits.js';

// Every pattern below sees a bounded stretch of text, so the time taken never outgrows the input.
const LONGEST_READ = 4000;
const LONGEST_PART = 200;

const LINK_OR_MAIL = /:\/\/|^\W*(?:www\.|(?:mailto|tel|sip|callto|geo):)|\w@\w|[a-z\d]\.[a-z]{2,}\/|[a-z\d]\.(?:com|org|net|io|us|app|gl|ly|me|si)\b/i;
const PHONE = /(?:\+|\b)\(?\d(?:[ .()-]{0,2}\d){8,}\b[#*]?/g;
const POSTCODE_WITH_DASH = /\b\d{5}-\d{3,4}\b/;
const BOOKED_ROOM = /^[\p{L}\d]+(?:-[\p{L}\d]+)*-\d+[a-z]?-\p{L}|\(\d{1,3}\)$/iu;
const CODE_ONLY = /^[\p{L}]{0,4}[ .#-]?\d[\d .#/-]*\p{L}?$/u;
const POSTCODE = /\b\d{4,6}\b|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b|\b[a-z]\d[a-z] \d[a-z]\d\b|〒/;
const COORDINATES = /^-?\d{1,2}\.\d{3,15}, ?-?\d{1,3}\.\d{3,15}$/;
const EAST_ASIAN_ADDRESS = /[市区區県町路街시구로길].*\d/;

const SECTION_BREAK = /[;|•·\n\r；]|\s(?:\/|\/\/|--)\s/;
const PART_BREAK = /(,\s*|，|\s[-–—]\s|[()[\]<>（）]|\s(?:or|and|oder|ou|o|&|\+)\s|:\s)/i;

const fold = text => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toLowerCase();

// "Via" opens an Italian address, and also "via Zoom".
function namesStreet(text) {
    const folded = fold(text);

    return STREET.test(CALL.test(folded) ? folded.replace(/\bvia\b/, '') : folded);
}

const isPublicPlace = text => VENUE.test(fold(text)) || namesStreet(text);

const hasWords = text => /\p{L}/u.test(text);

/** 'address', 'name' (could be a place), 'detail' (a room, or a bare number) or 'noise'. */
function kindOf(text) {
    const folded = fold(text);
    const hasNumber = /\d/.test(folded);

    if (text.length > LONGEST_PART || SECRET.test(folded) || PLACEHOLDER.test(folded) || BOOKED_ROOM.test(text)) { return 'noise'; }

    const isCall = CALL.test(folded);
    const isRoom = ROOM.test(folded);

    if (hasNumber && (namesStreet(text) || (EAST_ASIAN_ADDRESS.test(text) && !isCall))) { return 'address'; }
    if (isCall) { return isPublicPlace(text) && !/\b(?:via|on|by|with|call|link)\b/.test(folded) ? 'name' : 'noise'; }
    if (isRoom) { return isPublicPlace(text) && !/\d| [a-z]$/.test(folded) ? 'name' : 'detail'; }
    if (CODE_ONLY.test(folded) || !hasWords(folded.replace(FILLER, ''))) { return hasNumber ? 'detail' : 'noise'; }

    return hasNumber && (POSTCODE.test(folded) || /^\d+[a-z]? \p{L}{3}|\p{L}{6} \d+[a-z]?$/u.test(folded)) ? 'address' : 'name';
}

const withoutLinks = section => section.split(/\s+/).map(word => (word.length > LONGEST_PART || LINK_OR_MAIL.test(word) ? '\n' : word)).join(' ');

const withoutPhones = text => text.replace(PHONE, digits => (POSTCODE_WITH_DASH.test(digits) && digits.length <= 10 ? digits : '\n'));

/** Cuts a passcode and all after it, wherever in the section it starts. */
function beforeSecret(section) {
    const words = section.split(' ');
    const at = words.findIndex((word, index) => SECRET.exec(fold(words.slice(index, index + 4).join(' ')))?.index === 0);

    return at < 0 ? section : words.slice(0, at).join(' ');
}

/** An address that runs straight into "via Zoom" or "Tel" ends there. */
function beforeTrailingCall(text) {
    const words = text.split(' ');
    const lastOfAddress = words.findLastIndex(word => /\d/.test(word) || (STREET.test(fold(word)) && fold(word) !== 'via'));
    const at = words.findIndex((word, index) => index > lastOfAddress && CALL.test(fold(word)));

    return lastOfAddress < 0 || at < 0 ? text : words.slice(0, at).join(' ').replace(/ (?:via|on|by|microsoft|google|ms)$/i, '');
}

function partsOf(section) {
    // A seat count marks a booked room, and must stay attached to it when brackets are split on.
    const pieces = section.replace(/[^,]{1,80}\(\d{1,3}\)(?: ?\[[^\]]{0,80}\])?/g, '').split(PART_BREAK);
    const parts = [];

    for (let index = 0; index < pieces.length; index += 2) {
        const text = pieces[index].trim();
        const joint = pieces[index - 1] ?? '';
        const trimmed = text.length <= LONGEST_PART && kindOf(text) === 'address' ? beforeTrailingCall(text) : text;

        if (text) { parts.push({ text: trimmed, joint: /^\s.*\s$/.test(joint) ? joint : ', ', kind: kindOf(trimmed) }); }
    }

    return parts;
}

const joined = parts => parts.map(({ text, joint }, index) => (index === 0 ? text : joint + text)).join('');

/** Beside an address, a venue keeps its name even when a word of it is also a call or a room ("Zoom Cycle Repairs"). */
function isVenueName({ text }) {
    const folded = fold(text);
    const rest = folded.replace(new RegExp(CALL.source, 'gu'), '').replace(new RegExp(ROOM.source, 'gu'), '').replace(FILLER, '');

    return !/\d/.test(folded) && !PLACEHOLDER.test(folded) && !SECRET.test(folded) && (rest.match(/\p{L}{3,}/gu) ?? []).length >= 2;
}

// With no address to go on, a name beside a call or a room is most likely a person, a topic or the room's own name.
const namedPlaceParts = sections => sections
    .filter(section => section.every(part => part.kind === 'name') || section.some(part => part.kind === 'name' && isPublicPlace(part.text)))
    .flatMap(section => section.filter(part => part.kind === 'name'));

function addressParts(sections) {
    const parts = sections.flatMap(section => {
        const hasAddress = section.some(part => part.kind === 'address' || namesStreet(part.text));

        if (!hasAddress && section.some(part => part.kind === 'noise')) { return []; }

        return section.map((part, index) => (index === 0 && hasAddress && part.kind !== 'address' && isVenueName(part) ? { ...part, kind: 'name' } : part));
    });
    const first = parts.findIndex(part => part.kind === 'address');
    const last = parts.findLastIndex(part => part.kind === 'address' || part.kind === 'name');

    // A suite between street and city belongs to the address; a room before or after it does not.
    return parts.filter(({ kind, text }, index) => (
        kind === 'detail' ? !/\d{7}/.test(text) && (!ROOM.test(fold(text)) || (first < index && index < last)) : kind !== 'noise'
    ));
}

function placeParts(sections) {
    const parts = sections.flat();

    // In "Rua das Flores, 245" the street and its number are separate parts.
    const hasAddress = parts.some((part, index) => (
        part.kind === 'address' || (part.kind === 'name' && namesStreet(part.text) && /^\d/.test(parts[index + 1]?.text ?? ''))
    ));

    return hasAddress ? addressParts(sections) : namedPlaceParts(sections);
}

function piecesOf(section) {
    const pieces = withoutPhones(withoutLinks(tidyText(section))).split('\n').map(piece => partsOf(beforeSecret(piece)));

    // Words around a link or a phone number are its label, unless they are plainly a place.
    return pieces.length === 1 || pieces.flat().some(({ kind, text }) => kind === 'address' || isPublicPlace(text)) ? pieces : [];
}

/** The part of a calendar event's location that is worth geocoding, or null when it names no place. */
export function placeQueryFrom(location) {
    if (typeof location !== 'string') { return null; }

    const text = location.slice(0, LONGEST_READ).trim();

    if (COORDINATES.test(text)) { return text; }

    return clipText(joined(placeParts(text.split(SECTION_BREAK).flatMap(piecesOf))), LONGEST_ADDRESS) || null;
}
