category: stotram
deity: shiv
language: sa
title:
  hi: शिव ताण्डव स्तोत्रम्
  roman: Shiva Tandava Stotram
  en: Shiva Tandava Stotram
alternativeTitles: [Shiv Tandav, Jatatavi Galajjala, शिव तांडव स्तोत्र, जटाटवी गलज्जल]
author:
  hi: रावण
  en: Ravana
occasion:
  hi: प्रदोष काल में शिव पूजा के अन्त में, सोमवार को और महाशिवरात्रि पर इसका पाठ किया जाता है।
  en: Recited at dusk at the close of Shiva's worship, on Mondays and on Maha Shivaratri.
verses:
  - hi: |
      जटाटवी गलज्जल प्रवाह पावितस्थले
      गलेऽवलम्ब्य लम्बितां भुजङ्गतुङ्गमालिकाम्।
      डमड्डमड्डमड्डमन् निनादवड्डमर्वयं
      चकार चण्डताण्डवं तनोतु नः शिवः शिवम् ॥१॥
    roman: |
      Jatatavi galaj-jala pravaha pavita-sthale
      Galevalambya lambitam bhujanga-tunga-malikam
      Damad-damad-damad-daman ninadavad-damarvayam
      Chakara chanda-tandavam tanotu nah Shivah shivam
    en: >-
      On his neck, hallowed by the stream that flows from the forest of his matted hair, he hung a
      great garland of serpents, and as his drum sounded damad, damad, damad, he danced the fierce
      Tandava. May that Shiva bring us blessing.
  - hi: |
      जटाकटाह सम्भ्रम भ्रमन्निलिम्पनिर्झरी-
      विलोलवीचिवल्लरी विराजमानमूर्धनि।
      धगद्धगद्धगज्ज्वलल् ललाटपट्टपावके
      किशोरचन्द्रशेखरे रतिः प्रतिक्षणं मम ॥२॥
    roman: |
      Jata-kataha sambhrama bhraman-nilimpa-nirjhari
      Vilola-vichi-vallari virajamana-murdhani
      Dhagad-dhagad-dhagaj-jvalal lalata-patta-pavake
      Kishora-chandra-shekhare ratih pratikshanam mama
    en: >-
      His head shines with the restless, vine-like waves of the heavenly river whirling in the bowl
      of his matted hair. Fire blazes dhagad, dhagad on his broad brow. In him who wears the young
      moon as his crest may I delight at every moment.
  - hi: |
      धराधरेन्द्रनन्दिनी विलासबन्धुबन्धुर-
      स्फुरद्दिगन्तसन्तति प्रमोदमानमानसे।
      कृपाकटाक्षधोरणी निरुद्धदुर्धरापदि
      क्वचिद्दिगम्बरे मनो विनोदमेतु वस्तुनि ॥३॥
    roman: |
      Dhara-dharendra-nandini vilasa-bandhu-bandhura
      Sphurad-diganta-santati pramodamana-manase
      Kripa-kataksha-dhorani niruddha-durdharapadi
      Kvachid-digambare mano vinodam-etu vastuni
    en: >-
      His heart rejoices as the horizons shine with the lovely, playful grace of the mountain king's
      daughter. The stream of his merciful glances holds back unbearable misfortune. May my mind
      find its joy in that Reality, clothed in the sky.
  - hi: |
      जटाभुजङ्गपिङ्गल स्फुरत्फणामणिप्रभा-
      कदम्बकुङ्कुमद्रव प्रलिप्तदिग्वधूमुखे।
      मदान्धसिन्धुर स्फुरत्त्वगुत्तरीयमेदुरे
      मनो विनोदमद्भुतं बिभर्तु भूतभर्तरि ॥४॥
    roman: |
      Jata-bhujanga-pingala sphurat-phana-mani-prabha
      Kadamba-kunkuma-drava pralipta-dig-vadhu-mukhe
      Madandha-sindhura sphurat-tvag-uttariya-medure
      Mano vinodam-adbhutam bibhartu bhuta-bhartari
    en: >-
      The tawny light of the jewels on the serpents' hoods in his hair spreads like saffron over the
      faces of the maidens of the quarters. He gleams in a mantle made from the hide of a maddened
      elephant. May my mind hold a wondrous joy in him, the sustainer of all beings.
  - hi: |
      सहस्रलोचन प्रभृत्यशेषलेखशेखर-
      प्रसूनधूलिधोरणी विधूसराङ्घ्रिपीठभूः।
      भुजङ्गराजमालया निबद्धजाटजूटकः
      श्रियै चिराय जायतां चकोरबन्धुशेखरः ॥५॥
    roman: |
      Sahasra-lochana prabhrity-ashesha-lekha-shekhara
      Prasuna-dhuli-dhorani vidhusaranghri-pitha-bhuh
      Bhujanga-raja-malaya nibaddha-jata-jutakah
      Shriyai chiraya jayatam chakora-bandhu-shekharah
    en: >-
      His footstool is dusted with pollen from the flowers on the crowns of Indra and all the gods.
      His matted locks are bound with the king of serpents as a garland. May he who is crowned with
      the moon, friend of the chakora bird, bring us lasting prosperity.
  - hi: |
      ललाटचत्वर ज्वलद्धनञ्जय स्फुलिङ्गभा-
      निपीतपञ्चसायकं नमन्निलिम्पनायकम्।
      सुधामयूखलेखया विराजमानशेखरं
      महाकपालि सम्पदे शिरो जटालमस्तु नः ॥६॥
    roman: |
      Lalata-chatvara jvalad-dhananjaya sphulinga-bha
      Nipita-pancha-sayakam naman-nilimpa-nayakam
      Sudha-mayukha-lekhaya virajamana-shekharam
      Maha-kapali sampade shiro jatalam-astu nah
    en: >-
      The sparks of the fire burning on the altar of his brow consumed Kama, the god of five arrows.
      The lord of the gods bows to him, and the crescent with its rays of nectar shines on his
      crown. May that head, with its great brow and matted locks, bring us abundance.
  - hi: |
      करालभालपट्टिका धगद्धगद्धगज्ज्वलद्-
      धनञ्जयाहुतीकृत प्रचण्डपञ्चसायके।
      धराधरेन्द्रनन्दिनी कुचाग्रचित्रपत्रक-
      प्रकल्पनैकशिल्पिनि त्रिलोचने रतिर्मम ॥७॥
    roman: |
      Karala-bhala-pattika dhagad-dhagad-dhagaj-jvalad
      Dhananjayahuti-krita prachanda-pancha-sayake
      Dhara-dharendra-nandini kuchagra-chitra-patraka
      Prakalpanaika-shilpini trilochane ratir-mama
    en: >-
      He made mighty Kama an offering to the fire that blazes dhagad, dhagad on his fearsome brow.
      He is the one artist who traces leaf patterns on the breast of the mountain king's daughter.
      In that three-eyed Lord is my delight.
  - hi: |
      नवीनमेघमण्डली निरुद्धदुर्धरस्फुरत्-
      कुहूनिशीथिनीतमः प्रबन्धबद्धकन्धरः।
      निलिम्पनिर्झरीधरस्तनोतु कृत्तिसिन्धुरः
      कलानिधानबन्धुरः श्रियं जगद्धुरन्धरः ॥८॥
    roman: |
      Navina-megha-mandali niruddha-durdhara-sphurat
      Kuhu-nishithini-tamah prabandha-baddha-kandharah
      Nilimpa-nirjhari-dharas-tanotu kritti-sindhurah
      Kala-nidhana-bandhurah shriyam jagad-dhurandharah
    en: >-
      His throat is bound with a darkness like that of a moonless midnight thick with fresh rain
      clouds. He bears the heavenly river, wears the elephant's hide and is lovely with the moon.
      May he who carries the burden of the world increase our good fortune.
  - hi: |
      प्रफुल्लनीलपङ्कज प्रपञ्चकालिमप्रभा-
      वलम्बिकण्ठकन्दली रुचिप्रबद्धकन्धरम्।
      स्मरच्छिदं पुरच्छिदं भवच्छिदं मखच्छिदं
      गजच्छिदान्धकच्छिदं तमन्तकच्छिदं भजे ॥९॥
    roman: |
      Praphulla-nila-pankaja prapancha-kalima-prabha
      Valambi-kantha-kandali ruchi-prabaddha-kandharam
      Smarachchhidam purachchhidam bhavachchhidam makhachchhidam
      Gajachchhidaandhakachchhidam tam-antakachchhidam bhaje
    en: >-
      His neck is ringed with a dark lustre like that of blue lotuses in full bloom. He cut down
      Kama, the three cities, the round of rebirth and Daksha's sacrifice; he cut down the elephant
      demon and Andhaka. I worship him who cut down Death itself.
  - hi: |
      अखर्व सर्वमङ्गला कलाकदम्बमञ्जरी-
      रसप्रवाहमाधुरी विजृम्भणामधुव्रतम्।
      स्मरान्तकं पुरान्तकं भवान्तकं मखान्तकं
      गजान्तकान्धकान्तकं तमन्तकान्तकं भजे ॥१०॥
    roman: |
      Akharva sarva-mangala kala-kadamba-manjari
      Rasa-pravaha-madhuri vijrimbhana-madhu-vratam
      Smarantakam purantakam bhavantakam makhantakam
      Gajantakandhakantakam tam-antakantakam bhaje
    en: >-
      He is the bee that drinks the swelling sweetness from the kadamba blossoms of the arts of
      Parvati, the all-auspicious. He put an end to Kama, the three cities, the round of rebirth and
      Daksha's sacrifice, to the elephant demon and to Andhaka. I worship him who put an end to
      Death itself.
  - hi: |
      जयत्वदभ्रविभ्रम भ्रमद्भुजङ्गमश्वसद्-
      विनिर्गमत्क्रमस्फुरत् करालभालहव्यवाट्।
      धिमिद्धिमिद्धिमिद्ध्वनन् मृदङ्गतुङ्गमङ्गल-
      ध्वनिक्रमप्रवर्तित प्रचण्डताण्डवः शिवः ॥११॥
    roman: |
      Jayatvadabhra-vibhrama bhramad-bhujangama-shvasad
      Vinirgamat-krama-sphurat karala-bhala-havyavat
      Dhimid-dhimid-dhimid-dhvanan mridanga-tunga-mangala
      Dhvani-krama-pravartita prachanda-tandavah Shivah
    en: >-
      The fire on his fearsome brow flares ever higher, fanned by the breath of the swiftly whirling
      serpents. His fierce Tandava moves to the high, auspicious beat of the drum as it sounds
      dhimid, dhimid, dhimid. Victory to Shiva!
  - hi: |
      दृषद्विचित्रतल्पयोर् भुजङ्गमौक्तिकस्रजोर्-
      गरिष्ठरत्नलोष्ठयोः सुहृद्विपक्षपक्षयोः।
      तृणारविन्दचक्षुषोः प्रजामहीमहेन्द्रयोः
      समप्रवृत्तिकः कदा सदाशिवं भजाम्यहम् ॥१२॥
    roman: |
      Drishad-vichitra-talpayor bhujanga-mauktika-srajor
      Garishtha-ratna-loshthayoh suhrid-vipaksha-pakshayoh
      Trinaravinda-chakshushoh praja-mahi-mahendrayoh
      Sama-pravrittikah kada Sadashivam bhajamyaham
    en: >-
      When shall I worship Sadashiva with an equal mind towards a rock and a fine bed, a serpent and
      a string of pearls, a precious gem and a clod of earth, friend and foe, a blade of grass and a
      lotus-eyed beauty, a subject and an emperor?
  - hi: |
      कदा निलिम्पनिर्झरी निकुञ्जकोटरे वसन्
      विमुक्तदुर्मतिः सदा शिरःस्थमञ्जलिं वहन्।
      विलोललोललोचनो ललामभाललग्नकः
      शिवेति मन्त्रमुच्चरन् कदा सुखी भवाम्यहम् ॥१३॥
    roman: |
      Kada nilimpa-nirjhari nikunja-kotare vasan
      Vimukta-durmatih sada shirah-stham-anjalim vahan
      Vilola-lola-lochano lalama-bhala-lagnakah
      Shiveti mantram-uchcharan kada sukhi bhavamyaham
    en: >-
      When shall I be happy, living in a hollow among the groves by the Ganga, free of evil
      thoughts, my joined hands ever raised to my head, my eyes trembling with tears, intent on the
      Lord of the beautiful brow, and uttering the mantra "Shiva"?
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      इमं हि नित्यमेवमुक्तमुत्तमोत्तमं स्तवं
      पठन् स्मरन् ब्रुवन्नरो विशुद्धिमेति सन्ततम्।
      हरे गुरौ सुभक्तिमाशु याति नान्यथा गतिं
      विमोहनं हि देहिनां सुशङ्करस्य चिन्तनम् ॥१४॥
    roman: |
      Imam hi nityam-evam-uktam-uttamottamam stavam
      Pathan smaran bruvan-naro vishuddhim-eti santatam
      Hare gurau subhaktim-ashu yati nanyatha gatim
      Vimohanam hi dehinam su-Shankarasya chintanam
    en: >-
      Whoever daily reads, remembers and speaks this best of hymns, as it is given here, remains
      ever pure, soon gains deep devotion to Hara, the guru, and takes no other path; for the
      thought of Shankara frees embodied beings from delusion.
  - hi: |
      पूजावसानसमये दशवक्त्रगीतं
      यः शम्भुपूजनपरं पठति प्रदोषे।
      तस्य स्थिरां रथगजेन्द्रतुरङ्गयुक्तां
      लक्ष्मीं सदैव सुमुखीं प्रददाति शम्भुः ॥१५॥
    roman: |
      Pujavasana-samaye dasha-vaktra-gitam
      Yah Shambhu-pujana-param pathati pradoshe
      Tasya sthiram ratha-gajendra-turanga-yuktam
      Lakshmim sadaiva sumukhim pradadati Shambhuh
    en: >-
      To one who at dusk, at the close of worship, recites this song of ten-headed Ravana in honour
      of Shambhu, Shambhu gives steady and ever-gracious fortune, with chariots, noble elephants and
      horses.
