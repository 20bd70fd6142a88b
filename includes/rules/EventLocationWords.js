// The vocabulary that EventLocation.js judges by. Entries are regular-expression fragments,
// written in lower case without accents, and separated by spaces; `_` stands for a space inside one.

const alternatives = list => list.trim().split(/\s+/).join('|').replace(/_/g, ' ');

const wholeWords = list => `(?<![\\p{L}])(?:${alternatives(list)})(?![\\p{L}])`;

// Scripts without spaces between words match anywhere.
const matcher = (words, fragments) => new RegExp(fragments ? `${wholeWords(words)}|${alternatives(fragments).normalize('NFKD')}` : wholeWords(words), 'u');

export const CALL = matcher(`
    zoom teams ms_?teams webex skype facetime whats_?app slack discord hangouts? g_?meet google_meet meet jitsi whereby chime bluejeans
    go_?to_?(?:meeting|webinar) ringcentral telegram signal viber wechat voov lark feishu dingtalk bigbluebutton livestorm dialpad
    online on-line en_linea en_ligne em_linha virtual(?:ly)? virtuel(?:le)? virtuale virtuell remote(?:ly)? remot[oa] a_distanc(?:e|ia)
    distanciel webinars? webinaire web_?(?:conference|meeting|cast) live_?stream video\\p{L}* visio visioconference telehealth
    (?:tele)?phone tele[fp]h?on\\p{L}* tel telco telko teleconference call calls calling llamada appel anruf chamada ligacao chiamata
    dial-?_?in huddle wfh home_?office teletrabajo teletravail онлаин зум звонок созвон телефон\\p{L}* видео\\p{L}*
`, 'オンライン リモート 電話 ウェブ会議 web会議 ビデオ 腾讯会议 騰訊會議 钉钉 飞书 微信 线上 線上 在线 视频 視訊 电话 온라인 화상 전화');

export const ROOM = matcher(`
    rooms? rm conf conference boardroom meeting classroom breakout booth pod desk cubicle office floor fl level lobby kitchen canteen
    cafeteria reception lab suite ste wing bldg building hq auditorium lecture_(?:hall|theatre|theater)
    sala salon aula despacho oficina piso planta salle bureau etage stanza ufficio andar gabinete
    \\p{L}*raum \\p{L}*zimmer horsaal buro etage og stock \\p{L}*ruimte \\p{L}*kamer vergader\\p{L}* zaal lokaal \\p{L}*mote(?:s)?rum
    переговорн\\p{L}* кабинет каб комната аудитория ауд этаж
`, '会議室 会议室 會議室 応接室 教室 办公室 회의실 강의실');

export const PLACEHOLDER = matcher(`
    tb[acd] t\\.b\\.[acd]\\.? n/a to_be_(?:announced|confirmed|determined|decided|advised|arranged) to_follow coming_soon
    see_(?:the_)?(?:below|above|notes?|description|details|invite|invitation|e-?mail|link|agenda) in_(?:the_)?(?:description|notes|invite)
    (?:upon|after|on)_(?:rsvp|registration|request) will_be_(?:sent|shared|provided|announced|confirmed) (?:link|enlace|lien)_(?:below|to|in|en|dans)
    (?:por|a)_(?:confirmar|definir|determinar) sin_(?:definir|ubicacion) a_(?:confirmer|definir|determiner|preciser) da_(?:definire|confermare)
    bekannt_?gegeben noch_offen wird_noch nader_te_bepalen уточняется
`, '未定 待定 미정');

export const SECRET = matcher(`
    pass_?code password pwd (?:pin|clave)(?=[\\x20:#]{0,3}\\d) (?:meeting|conference|zoom|webinar)_(?:id|number|code) (?:access|door|gate|entry)_code kenncode
    kennwort passwort contrasena codigo_de_acceso id_de_(?:la_)?reunion mot_de_passe code_secret senha пароль
`, 'パスコード 密码 会议号');

export const STREET = matcher(`
    street st road rd avenue ave av avda lane ln drive dr boulevard blvd way close court ct place pl square sq terrace crescent
    highway hwy parkway pkwy quay walk row circle trail alley gardens grove mews wharf broadway
    calle carrer avenida paseo plaza camino carretera ronda rue quai chemin allee impasse cours via viale piazza corso rua praca travessa
    \\p{L}*(?:strasse|straße|str|weg|platz|gasse|allee|damm|ufer|straat|laan|plein|gracht|kade|gatan|vagen|gade|vej|katu)
    ring ul ulica ул улица проспект пр-т переулок шоссе
`, 'شارع طريق רחוב 丁目 番地');

export const VENUE = matcher(`
    park cafe coffee restaurant restaurante bar pub taproom tavern hotel hospital clinic clinica dental dentist school college
    university universidad library biblioteca museum museo gallery station estacion gare airport aeropuerto stadium arena theatre theater
    teatro cinema church centre center centro hall club gym studio market mall shop store arcade post_office box_office tea_rooms? escape_rooms?
`);

/** Words that say nothing about where: a text made only of these names no place. */
export const FILLER = new RegExp(wholeWords(`
    a an the my your our his her their to at in on by via or and of for with from is it here there join link click url details info
    none no not na null unknown unspecified location place venue address where anywhere somewhere wherever various multiple locations usual same
    home work away private busy event meeting session microsoft google cisco amazon id only person in-person onsite on-site offsite hybrid
    main big small large upstairs downstairs casa trabajo ubicacion lugar ninguna aqui enlace reunion besprechung ort zuhause lieu maison
`), 'gu');
