category: aarti
deity: durga
language: hi
title:
  hi: दुर्गा आरती
  roman: Durga Aarti
  en: Durga Aarti
alternativeTitles:
  [
    Jai Ambe Gauri,
    जय अंबे गौरी,
    Ambe Ji Ki Aarti,
    Om Jai Ambe Gauri,
    Navratri Aarti,
    Mata Ki Aarti,
    जय अम्बे गौरी,
    अम्बे जी की आरती,
  ]
author:
  hi: शिवानंद स्वामी
  en: Shivanand Swami
occasion:
  hi: देवी-पूजा के अंत में, विशेषकर नवरात्रि, अष्टमी और शुक्रवार को गाई जाती है।
  en: Sung at the close of the Goddess's worship, especially during Navratri, on Ashtami and on Fridays.
verses:
  - hi: |
      जय अंबे गौरी,
      मैया जय श्यामा गौरी।
      तुमको निशिदिन ध्यावत,
      हरि ब्रह्मा शिव री॥
      जय अंबे गौरी॥
    roman: |
      Jai Ambe Gauri
      Maiya jai Shyama Gauri
      Tumko nishidin dhyavat
      Hari Brahma Shiv ri
      Jai Ambe Gauri
    en: >-
      Glory to you, Amba Gauri; Mother, glory to you, Shyama Gauri. Hari, Brahma and Shiv
      meditate on you night and day.
  - hi: |
      माँग सिंदूर विराजत,
      टीको मृगमद को।
      उज्ज्वल से दोउ नैना,
      चंद्रवदन नीको ॥१॥
      जय अंबे गौरी॥
    roman: |
      Maang sindoor virajat
      Teeko mrigmad ko
      Ujjval se dou naina
      Chandravadan neeko
      Jai Ambe Gauri
    en: >-
      Vermilion shines in the parting of your hair, and on your brow is a mark of musk. Your two
      eyes are bright, and your face is lovely as the moon.
  - hi: |
      कनक समान कलेवर,
      रक्तांबर राजै।
      रक्त-पुष्प गल माला,
      कंठन पर साजै ॥२॥
      जय अंबे गौरी॥
    roman: |
      Kanak samaan kalevar
      Raktambar raajai
      Rakt-pushp gal mala
      Kanthan par saajai
      Jai Ambe Gauri
    en: >-
      Your body is like gold, resplendent in red robes. A garland of red flowers adorns your
      throat.
  - hi: |
      केहरि वाहन राजत,
      खड्ग खपर धारी।
      सुर-नर-मुनि-जन सेवत,
      तिनके दुखहारी ॥३॥
      जय अंबे गौरी॥
    roman: |
      Kehari vahan raajat
      Khadg khapar dhari
      Sur-nar-muni-jan sevat
      Tinke dukhhari
      Jai Ambe Gauri
    en: >-
      You ride in majesty on a lion, bearing the sword and the skull bowl. Gods, mortals and
      sages serve you, and you take away their sorrows.
  - hi: |
      कानन कुंडल शोभित,
      नासाग्रे मोती।
      कोटिक चंद्र दिवाकर,
      सम राजत ज्योती ॥४॥
      जय अंबे गौरी॥
    roman: |
      Kaanan kundal shobhit
      Nasagre moti
      Kotik chandra divakar
      Sam raajat jyoti
      Jai Ambe Gauri
    en: >-
      Rings grace your ears, and a pearl the tip of your nose. Your light shines like millions
      of moons and suns.
  - hi: |
      शुंभ निशुंभ विदारे,
      महिषासुर-घाती।
      धूम्रविलोचन नैना,
      निशिदिन मदमाती ॥५॥
      जय अंबे गौरी॥
    roman: |
      Shumbh Nishumbh vidare
      Mahishasur-ghati
      Dhumravilochan naina
      Nishidin madmati
      Jai Ambe Gauri
    en: >-
      You tore apart Shumbh and Nishumbh and slew Mahishasur. Dhumravilochan fell before your
      eyes, which glow with rapture night and day.
  - hi: |
      चंड मुंड संहारे,
      शोणितबीज हरे।
      मधु कैटभ दोउ मारे,
      सुर भयहीन करे ॥६॥
      जय अंबे गौरी॥
    roman: |
      Chand Mund sanhare
      Shonitbeej hare
      Madhu Kaitabh dou maare
      Sur bhayheen kare
      Jai Ambe Gauri
    en: >-
      You destroyed Chand and Mund and put an end to Raktabij. You slew both Madhu and Kaitabh,
      and freed the gods from fear.
  - hi: |
      ब्रह्माणी रुद्राणी,
      तुम कमला रानी।
      आगम-निगम बखानी,
      तुम शिव पटरानी ॥७॥
      जय अंबे गौरी॥
    roman: |
      Brahmani Rudrani
      Tum Kamla rani
      Aagam-nigam bakhani
      Tum Shiv patrani
      Jai Ambe Gauri
    en: >-
      You are Brahmani, Rudrani and queen Kamala. The Agamas and the Vedas tell of you; you are
      the royal consort of Shiv.
  - hi: |
      चौंसठ योगिनि गावत,
      नृत्य करत भैरूँ।
      बाजत ताल मृदंगा,
      औ बाजत डमरू ॥८॥
      जय अंबे गौरी॥
    roman: |
      Chaunsath yogini gaavat
      Nritya karat Bhairun
      Baajat taal mridanga
      Au baajat damru
      Jai Ambe Gauri
    en: >-
      The sixty-four yoginis sing, and Bhairav dances. Cymbals and mridang resound, and the
      damru sounds with them.
  - hi: |
      तुम ही जग की माता,
      तुम ही हो भरता।
      भक्तन की दुख हरता,
      सुख संपति करता ॥९॥
      जय अंबे गौरी॥
    roman: |
      Tum hi jag ki mata
      Tum hi ho bharta
      Bhaktan ki dukh harta
      Sukh sampati karta
      Jai Ambe Gauri
    en: >-
      You alone are the mother of the world, and you alone sustain it. You take away your
      devotees' sorrow and bring them happiness and plenty.
  - hi: |
      भुजा चार अति शोभित,
      वर-मुद्रा धारी।
      मनवांछित फल पावत,
      सेवत नर-नारी ॥१०॥
      जय अंबे गौरी॥
    roman: |
      Bhuja chaar ati shobhit
      Var-mudra dhari
      Manvanchhit phal paavat
      Sevat nar-nari
      Jai Ambe Gauri
    en: >-
      Your four arms are most beautiful, and your hand is held in the gesture of giving. The men
      and women who serve you gain what their hearts desire.
  - hi: |
      कंचन थाल विराजत,
      अगर कपूर बाती।
      श्री मालकेतु में राजत,
      कोटि रतन ज्योती ॥११॥
      जय अंबे गौरी॥
    roman: |
      Kanchan thaal virajat
      Agar kapoor baati
      Shri Malketu mein raajat
      Koti ratan jyoti
      Jai Ambe Gauri
    en: >-
      On a golden platter glow wicks of aloe wood and camphor. On holy Malketu your light shines
      like ten million jewels.
  - hi: |
      श्री अंबे जी की आरति,
      जो कोइ नर गावै।
      कहत शिवानंद स्वामी,
      सुख संपति पावै ॥१२॥
      जय अंबे गौरी॥
    roman: |
      Shri Ambe ji ki aarti
      Jo koi nar gaavai
      Kahat Shivanand Swami
      Sukh sampati paavai
      Jai Ambe Gauri
    en: >-
      Whoever sings this aarti of Mother Amba, says Shivanand Swami, gains happiness and plenty.
